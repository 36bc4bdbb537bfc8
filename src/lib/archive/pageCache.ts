import { z } from 'zod'
import type { Records } from '../storage/records'
import { feedSchema } from './feed'

/** A page of 20 papers takes about 35 kB. */
export const MOST_PAGES_KEPT = 60

const pageSchema = feedSchema.extend({ fetchedAt: z.number() })
export type Page = z.infer<typeof pageSchema>

/** The latest replies, by request. An expired one stays, to be shown when arXiv cannot be asked. */
export function createPageCache(records: Records) {
  const pages = records.table('archivePages', pageSchema)
  const order = records.table('archivePageOrder', z.array(z.string()))

  return {
    get: pages.get,
    async put(request: string, page: Page) {
      const kept = await order.update('oldestFirst', (requests) =>
        [...(requests ?? []).filter((other) => other !== request), request].slice(-MOST_PAGES_KEPT),
      )
      await pages.remove(...(await pages.ids()).filter((stored) => !kept.includes(stored)))
      await pages.put(request, page)
    },
  }
}
