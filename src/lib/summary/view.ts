import type { Attempt } from './attempts'
import type { Progress } from './progress'
import type { Summary } from './summary'

export type Status =
  | { is: 'idle' }
  | { is: 'running'; progress: Progress }
  | { is: 'runningElsewhere' }
  | { is: 'cancelled' }
  | { is: 'failed'; error: unknown }

/** What is known about one document's summary. */
export interface Entry {
  stored?: { summary: Summary | null; status: Status }
  /** How this tab's own run stands or ended. It says more than storage can, and may never have reached it. */
  own?: Status
  /** Finished, but storage refused it. */
  unsaved?: { summary: Summary; error: unknown }
}

export function statusOf(attempt: Attempt | null): Status {
  if (!attempt) return { is: 'idle' }
  if (attempt.state === 'failed') return { is: 'failed', error: new Error(attempt.message) }
  return { is: attempt.state === 'running' ? 'runningElsewhere' : 'cancelled' }
}

export interface SummaryView {
  summary: Summary | null
  status: Status
  saveError: unknown
}

/** Null until storage has been read. */
export function viewOf({ stored, own, unsaved }: Entry = {}): SummaryView | null {
  const status = own ?? stored?.status
  return status
    ? { summary: unsaved?.summary ?? stored?.summary ?? null, status, saveError: unsaved?.error }
    : null
}
