import { z } from 'zod'
import { pageRectSchema } from './geometry'

const paragraphSchema = z.object({
  text: z.string(),
  /** One rectangle for each part (a column, a page), in reading order. */
  rects: z.array(pageRectSchema).min(1),
})
export type Paragraph = z.infer<typeof paragraphSchema>

export const tapResultSchema = z.discriminatedUnion('found', [
  z.object({ found: z.literal('paragraph'), paragraph: paragraphSchema }),
  z.object({ found: z.literal('nothing') }),
  z.object({ found: z.literal('pageWithoutText') }),
])
export type TapResult = z.infer<typeof tapResultSchema>

/** The whole document in reading order, without running heads, page numbers and line numbers. */
export const documentTextSchema = z.object({
  paragraphs: z.array(paragraphSchema),
  pagesWithoutText: z.int().nonnegative(),
})
export type DocumentText = z.infer<typeof documentTextSchema>
