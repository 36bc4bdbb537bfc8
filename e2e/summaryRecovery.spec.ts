import type { Page } from '@playwright/test'
import { makePaper } from './papers/makePaper'
import type { ProviderStandIn, RecordedRequest } from './standIns/provider'
import { expectAccessible } from './support/accessibility'
import { backToLibrary, button, deleteFromLibrary, importPaper, openFromLibrary } from './support/actions'
import { expect, setUpAi, test } from './support/providerFixture'
import { stored } from './support/storage'
import { expectSummary, openSummarySheet, startSummary, summarySection } from './support/summaryActions'

const TITLE = 'A Paper in Two Parts'
const INTERRUPTED = 'Interrupted when the app closed'

const about = ({ user }: RecordedRequest) => /^Part \d+/.exec(user)?.[0] ?? 'Combining'

async function openPaper(page: Page) {
  await setUpAi(page)
  await importPaper(page, await makePaper({ title: TITLE, characters: 70_000 }))
}

async function openSummary(page: Page) {
  await openFromLibrary(page, TITLE)
  await openSummarySheet(page)
}

/** Starts a run and leaves it waiting for one request. Returns the function that lets that through. */
async function runUntil(page: Page, standIn: ProviderStandIn, held: 'Part 2' | 'Combining') {
  const { promise, resolve } = Promise.withResolvers<void>()
  standIn.always((request) => (about(request) === held ? promise : {}))
  await openPaper(page)
  await startSummary(page)
  await expect(page.getByText(held === 'Combining' ? held : 'Summarizing part 2 of 2')).toBeVisible()
  await expect.poll(() => standIn.requests.map(about)).toContain(held)
  return resolve
}

async function expectOnlySent(page: Page, standIn: ProviderStandIn, action: string, sent: string[]) {
  standIn.reset()
  await button(page, action).click()
  await expectSummary(page)
  expect(standIn.requests.map(about)).toEqual(sent)
}

for (const [held, missing] of [
  ['Part 2', ['Part 2', 'Combining']],
  ['Combining', ['Combining']],
] as const) {
  test(`killed during ${held}, the run shows as failed and Retry pays for the rest`, async ({
    app,
    standIn,
  }) => {
    await runUntil(app.page, standIn, held)
    await app.kill()
    await openSummary(app.page)
    await expect(app.page.getByText(INTERRUPTED)).toBeVisible()
    await expectOnlySent(app.page, standIn, 'Retry', [...missing])
  })

  test(`Cancel during ${held} hangs up at once`, async ({ app: { page }, standIn }) => {
    await runUntil(page, standIn, held)
    await button(page, 'Cancel').click()
    await expect(page.getByText('Cancelled')).toBeVisible()
    await expect.poll(() => standIn.requests.filter(({ aborted }) => aborted).map(about)).toEqual([held])
    await expectOnlySent(page, standIn, 'Generate', [...missing])
  })
}

test('a failed Regenerate leaves the old summary, also after a restart', async ({ app, standIn }) => {
  await openPaper(app.page)
  await startSummary(app.page)
  await expectSummary(app.page)
  standIn.always((request) => (about(request) === 'Part 1' ? { text: 'Not JSON' } : {}))
  await button(app.page, 'Regenerate').click()
  await expect(app.page.getByText('The answer was not valid JSON')).toBeVisible()
  expect(standIn.requests.slice(3).map(about).sort()).toEqual(['Part 1', 'Part 1', 'Part 2'])
  await expectAccessible(app.page)

  await app.restart()
  await openSummary(app.page)
  await expect(app.page.getByText('The answer was not valid JSON')).toBeVisible()
  await expect(summarySection(app.page, 'Key points')).toBeVisible()
  standIn.reset()
  await button(app.page, 'Retry').click()
  await expect(app.page.getByText('The answer was not valid JSON')).toBeHidden()
  await expectSummary(app.page)
  expect(standIn.requests.map(about)).toEqual(['Part 1', 'Combining'])
})

test('a rate limit shows its wait', async ({ app: { page }, standIn }) => {
  standIn.always({ error: 'rateLimit', retryAfterMs: 240_000 })
  await openPaper(page)
  await startSummary(page)
  await expect(page.getByText(/^Rate limited; going on in 2\d\d s$/)).toBeVisible()
  await expect(page.getByRole('progressbar', { name: 'Parts' })).toHaveAttribute(
    'aria-valuetext',
    '2 waiting',
  )
  await expectAccessible(page)
  expect(standIn.requests).toHaveLength(2)
})

test('a run goes on outside the Reader', async ({ app: { page }, standIn }) => {
  const release = await runUntil(page, standIn, 'Part 2')
  await button(page, 'Close').click()
  await backToLibrary(page)
  release()
  await expect.poll(async () => Object.keys(await stored(page, 'records')).join()).toContain('summaries/')
  await openSummary(page)
  await expectSummary(page)
  expect(standIn.requests).toHaveLength(3)
})

test('deleting the document stops its run', async ({ app: { page }, standIn }) => {
  await runUntil(page, standIn, 'Part 2')
  await backToLibrary(page)
  await deleteFromLibrary(page, TITLE)
  await expect.poll(() => standIn.requests.filter(({ aborted }) => aborted).map(about)).toEqual(['Part 2'])
  await expect.poll(async () => Object.keys(await stored(page, 'records')).join()).not.toContain('summar')
})

test('with storage full the summary stays on screen until it can be saved', async ({ app, standIn }) => {
  const release = await runUntil(app.page, standIn, 'Combining')
  const makeRoom = await app.page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('', 'QuotaExceededError')
    }
    return () => void (IDBObjectStore.prototype.put = put)
  })
  release()
  await expect(app.page.getByRole('alert')).toContainText(/not saved.*Storage is full/)
  await expect(summarySection(app.page, 'Key points')).toBeVisible()

  await makeRoom.evaluate((restore) => restore())
  await button(app.page, 'Retry').click()
  await expect(app.page.getByText('This summary is not saved')).toBeHidden()
  await app.restart()
  await openSummary(app.page)
  await expectSummary(app.page)
  expect(standIn.requests).toHaveLength(3)
})

test.describe('a second tab', () => {
  for (const ending of ['finishes', 'is cancelled', 'dies'] as const) {
    test(`sees a run as alive until it ${ending}`, async ({ app, standIn }) => {
      const release = await runUntil(app.page, standIn, 'Part 2')
      const tab = await app.openTab()
      await openSummary(tab)
      await expect(tab.getByText('Summarizing in another tab')).toBeVisible()
      await expect(button(tab, 'Generate')).toBeHidden()

      if (ending === 'finishes') {
        release()
        await expectSummary(tab)
        expect(standIn.requests).toHaveLength(3)
      } else if (ending === 'is cancelled') {
        await button(tab, 'Cancel').click()
        for (const page of [tab, app.page]) await expect(page.getByText('Cancelled')).toBeVisible()
        await expect.poll(() => standIn.requests.some(({ aborted }) => aborted)).toBe(true)
      } else {
        await app.page.close()
        await expect(tab.getByText(INTERRUPTED)).toBeVisible()
        await expectOnlySent(tab, standIn, 'Retry', ['Part 2', 'Combining'])
      }
    })
  }
})
