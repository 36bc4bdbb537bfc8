import type { Locks } from '../storage/locks'
import type { Records } from '../storage/records'
import { createAttempts } from './attempts'
import { createKeptReplies } from './keptReplies'
import { summarySchema, type Summary } from './summary'

/** Everything that is stored about summaries. Writes are ordered so that the app may die between any two. */
export function createSummaryStorage(records: Records, locks: Locks) {
  const summaries = records.documentTable('summaries', summarySchema)
  const attempts = createAttempts(records, locks)
  const replies = createKeptReplies(records)

  async function clearWork(documentId: string) {
    await replies.clear(documentId)
    await attempts.clear(documentId)
  }

  return {
    attempts,
    replies,
    async read(documentId: string) {
      const attempt = await attempts.current(documentId)
      const summary = await summaries.get(documentId)
      if (!attempt || attempt.id !== summary?.id) return { summary, attempt }
      // Replies left over from a saved summary would make Regenerate repeat it.
      if (attempt.state !== 'running') await clearWork(documentId)
      return { summary, attempt: null }
    },
    async save(summary: Summary) {
      await summaries.put(summary.documentId, summary)
      await clearWork(summary.documentId)
    },
    async clear(documentId: string) {
      await summaries.remove(documentId)
      await clearWork(documentId)
    },
    onChangeElsewhere(listener: (documentId: string) => void) {
      summaries.onChangeElsewhere(listener)
      attempts.onChangeElsewhere(listener)
    },
  }
}
