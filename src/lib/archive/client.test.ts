import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { errorFeed, feedOf } from '../../../e2e/standIns/arxiv/feeds'
import { createProcessLocks } from '../storage/processLocks'
import { createComputer, HOUR, never, settled } from './archive.test-support'
import { createListing } from './listing'
import { MOST_PAGES_KEPT } from './pageCache'
import { paperQuery } from './query'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

const busy = (status = 429) => new Response('Rate exceeded.', { status })
const hollow = () => new Response(feedOf([], 50))

describe('pacing', () => {
  test('requests from two tabs go one at a time, three seconds after the last has ended', async () => {
    const { openApp, next, gaps } = createComputer()
    const [first, second] = [openApp(), openApp()]
    next.push(new Promise((resolve) => setTimeout(resolve, 10_000, new Response(feedOf([])))))
    await settled(Promise.all([first.ask('a'), second.ask('b'), first.ask('c')]))
    expect(gaps()).toEqual([13_000, 3000])
  })

  test('a restart waits out the gap, even after dying during a request', async () => {
    const { openApp, next, gaps } = createComputer()
    await settled(openApp().ask('a'))
    next.push(never)
    openApp(createProcessLocks())
      .ask('b')
      .catch(() => {})
    await vi.advanceTimersByTimeAsync(3000 + 5000)
    await settled(openApp(createProcessLocks()).ask('c'))
    expect(gaps()).toEqual([3000, 5000 + 3000])
  })

  test('a clock that was set back costs one gap', async () => {
    const { openApp, gaps } = createComputer()
    const { ask } = openApp()
    await settled(ask('a'))
    vi.setSystemTime(Date.now() - HOUR)
    await settled(ask('b'))
    expect(gaps()).toEqual([3000 - HOUR])
  })

  test('a request that the reader has moved on from is never sent, and delays nothing', async () => {
    const { openApp, sent, gaps } = createComputer()
    const { ask } = openApp()
    const movedOn = new AbortController()
    const all = Promise.allSettled([ask('a'), ask('b', movedOn.signal), ask('c', movedOn.signal), ask('d')])
    await vi.advanceTimersByTimeAsync(1000)
    movedOn.abort()
    await settled(all)
    expect(sent.map(({ parameters }) => parameters[0])).toEqual(['a', 'd'])
    expect(gaps()).toEqual([3000])
  })

  test('silence counts as busy, and a busy arXiv is left alone for longer', async () => {
    const { openApp, next, gaps } = createComputer()
    const { ask } = openApp()
    next.push(never)
    await expect(settled(ask('a'))).rejects.toMatchObject({ kind: 'busy' })
    await settled(Promise.all([ask('a'), ask('b')]))
    expect(gaps()).toEqual([30_000 + 6000, 3000])
  })

  test('with storage full, pages still come, and still apart', async () => {
    const { openApp, store, gaps } = createComputer()
    const { ask } = openApp()
    await settled(ask('a'))
    store.set = () => Promise.reject(new Error('QuotaExceededError'))
    const pages = await settled(Promise.all([ask('b'), ask('c')]))
    expect(pages.map(({ entries }) => entries.length)).toEqual([1, 1])
    expect(gaps()).toEqual([3000, 3000])
  })
})

describe('failures', () => {
  test.each([
    ...[403, 406, 429, 500, 503].map((status) => [status, 'Rate exceeded.', 'busy'] as const),
    [500, errorFeed('too deep'), 'busy'],
    [502, '', 'unreachable'],
    [400, errorFeed('bad id'), 'refused'],
    [200, errorFeed('bad id'), 'refused'],
    [404, '', 'refused'],
    [200, '<html></html>', 'unreadable'],
  ])('status %i is reported and not cached (%#)', async (status, body, kind) => {
    const { openApp, next } = createComputer()
    const { ask } = openApp()
    next.push(new Response(body, { status }))
    await expect(settled(ask('a'))).rejects.toMatchObject({ kind })
    expect((await settled(ask('a'))).entries).toHaveLength(1)
  })

  test('a page that is empty against its total is asked for once more, and never kept', async () => {
    const { openApp, next, gaps } = createComputer()
    const { ask } = openApp()
    next.push(hollow(), hollow(), hollow())
    await expect(settled(ask('a'))).rejects.toMatchObject({ kind: 'busy' })
    expect((await settled(ask('a'))).entries).toHaveLength(1)
    expect(gaps()).toEqual([3000, 3000, 3000])
  })

  test('offline, nothing is sent', async () => {
    const { openApp, network, sent } = createComputer()
    network.online = false
    await expect(settled(openApp().ask('a'))).rejects.toMatchObject({ kind: 'offline' })
    expect(sent).toEqual([])
  })
})

describe('the cache', () => {
  test('answers for an hour, across tabs and for requests made together', async () => {
    const { openApp, sent } = createComputer()
    await settled(Promise.all([openApp().ask('a'), openApp().ask('a')]))
    vi.advanceTimersByTime(HOUR - 1)
    await settled(openApp().ask('a'))
    expect(sent).toHaveLength(1)
    vi.advanceTimersByTime(1)
    await settled(openApp().ask('a'))
    expect(sent).toHaveLength(2)
  })

  test('answers for a paper that was listed', async () => {
    const { openApp, sent } = createComputer(3)
    const { ask } = openApp()
    const listed = (await settled(ask('a'))).entries[1]!
    expect((await settled(ask(paperQuery(listed)))).entries).toEqual([listed])
    expect(sent).toHaveLength(1)
  })

  test('drops its oldest pages', async () => {
    const { openApp, data } = createComputer()
    const { ask } = openApp()
    for (let number = 0; number < MOST_PAGES_KEPT + 5; number++) await settled(ask(`q${number}`))
    const kept = [...data.keys()].filter((key) => key.startsWith('archivePages/'))
    expect(kept).toHaveLength(MOST_PAGES_KEPT)
    expect(kept[0]).toContain('/q5&')
  })
})

describe('a listing', () => {
  test('pages to the end, and shows once a paper that slid onto the next page', async () => {
    const { openApp, next, papers, sent } = createComputer(45)
    const listing = createListing(openApp().client, 'a')
    await settled(listing.start())
    next.push(new Response(feedOf(papers.slice(19, 40), 45)))
    for (let page = 0; page < 4; page++) await settled(Promise.all([listing.loadMore(), listing.loadMore()]))
    const { entries } = listing.state.getState()
    expect(entries.map(({ title }) => title)).toEqual(papers.map(({ title }) => title))
    expect(sent).toHaveLength(3)
  })

  test('keeps its papers when a later page fails, and asks again only on retry', async () => {
    const { openApp, next } = createComputer(30)
    const listing = createListing(openApp().client, 'a')
    await settled(listing.start())
    next.push(busy())
    await settled(listing.loadMore())
    await settled(listing.loadMore())
    expect(listing.state.getState()).toMatchObject({ entries: { length: 20 }, failure: { kind: 'busy' } })
    await settled(listing.retry())
    expect(listing.state.getState()).toMatchObject({ entries: { length: 30 }, failure: null })
  })

  test('shows expired papers while arXiv is busy, and says why', async () => {
    const { openApp, next } = createComputer(3)
    const listing = createListing(openApp().client, 'a')
    await settled(listing.start())
    vi.advanceTimersByTime(2 * HOUR)
    next.push(busy())
    await settled(listing.start())
    expect(listing.state.getState()).toMatchObject({ entries: { length: 3 }, outdatedBy: { kind: 'busy' } })
    await settled(listing.retry())
    expect(listing.state.getState().outdatedBy).toBeNull()
  })

  test('does not follow a new first page with an older second one', async () => {
    const { openApp, sent } = createComputer(30)
    const listing = createListing(openApp().client, 'a')
    await settled(listing.start())
    vi.advanceTimersByTime(HOUR / 2)
    await settled(listing.loadMore())
    vi.advanceTimersByTime(HOUR / 2)
    await settled(listing.start())
    await settled(listing.loadMore())
    expect(sent).toHaveLength(4)
  })
})
