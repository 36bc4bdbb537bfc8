import { z } from 'zod'

/** Pages count from 1. x and y are PDF points from the top left of the page as displayed. */
export const pagePointSchema = z.object({ page: z.int().positive(), x: z.number(), y: z.number() })
export type PagePoint = z.infer<typeof pagePointSchema>

export const pageRectSchema = pagePointSchema.extend({ width: z.number(), height: z.number() })
export type PageRect = z.infer<typeof pageRectSchema>
