import { createStore } from 'zustand/vanilla'
import { PAGE_SIZE, type ArchiveClient } from './client'
import { failureOf, type Failure } from './errors'
import type { ArchiveEntry } from './feed'
import type { Query } from './query'

/** The API fails past this many results. */
const DEEPEST_RESULT = 10_000

interface ListingState {
  entries: ArchiveEntry[]
  isLoading: boolean
  /** Where the next page starts. Null after the last. */
  nextStart: number | null
  /** Why the latest page did not come. */
  failure: Failure | null
  /** Set while expired results are shown: why arXiv gave no new ones. */
  outdatedBy: Failure | null
}

/** The papers that answer one query, a page at a time. */
export function createListing(client: ArchiveClient, query: Query) {
  const state = createStore<ListingState>(() => ({
    entries: [],
    isLoading: true,
    nextStart: 0,
    failure: null,
    outdatedBy: null,
  }))
  let loading: AbortController | undefined
  let firstPageTime = 0

  async function load(start: number) {
    loading?.abort()
    loading = new AbortController()
    const { signal } = loading
    const isFirst = start === 0
    state.setState({ isLoading: true, failure: null })
    try {
      // New papers push the others down, so a later page that is older than the first would skip some.
      const page = await client.page({ query, start, signal, since: isFirst ? 0 : firstPageTime })
      if (signal.aborted) return
      if (isFirst) firstPageTime = page.fetchedAt
      const before = isFirst ? state.getInitialState() : state.getState()
      const byId = new Map([...before.entries, ...page.entries].map((entry) => [entry.archiveId, entry]))
      const next = start + PAGE_SIZE
      state.setState({
        entries: [...byId.values()],
        isLoading: false,
        nextStart: next < Math.min(page.total, DEEPEST_RESULT) ? next : null,
        outdatedBy: page.outdatedBy ?? before.outdatedBy,
      })
    } catch (error) {
      if (!signal.aborted) state.setState({ isLoading: false, failure: failureOf(error) })
    }
  }

  return {
    state,
    start: () => load(0),
    /** Drops the request that is waiting or under way. */
    stop: () => loading?.abort(),
    async loadMore() {
      const { isLoading, failure, nextStart } = state.getState()
      if (!isLoading && !failure && nextStart !== null) await load(nextStart)
    },
    /** Asks again for whatever failed, if anything did. */
    async retry() {
      const { failure, outdatedBy, nextStart } = state.getState()
      if (outdatedBy) await load(0)
      else if (failure) await load(nextStart ?? 0)
    },
  }
}
