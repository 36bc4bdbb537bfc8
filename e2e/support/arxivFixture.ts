import type { Page } from '@playwright/test'
import { makePaper } from '../papers/makePaper'
import { listedPaper, listedPapers } from '../standIns/arxiv/feeds'
import { startArxivStandIn, type ArxivStandIn } from '../standIns/arxiv/server'
import { test as base } from './app'

export const PAPER = listedPaper('2101.00001', {
  version: 2,
  title: 'Sparse Graphs for Reading Order',
  authors: ['First Author', 'Second Author', 'Third Author', 'Fourth Author', 'Fifth Author'],
  abstract: 'We recover the reading order of a page from a sparse graph of its lines.',
  categories: ['cs.CL', 'cs.IR'],
})
export const OLD_PAPER = listedPaper('math/0309136', { title: 'Dense Graphs', categories: ['math.GT'] })
export const MARKUP_PAPER = listedPaper('2101.00002', {
  title: '<b>Bold</b> & <img src=x onerror="document.title=1">',
  abstract: '<script>document.title=1</script> if a < b &amp; c',
  categories: ['cs.CR'],
})
export const ASTRONOMY = listedPapers(45, '2102', { categories: ['astro-ph.CO'] })

/** The app, with its launcher pointed at a stand-in for arXiv. */
export const test = base.extend<{ arxiv: ArxivStandIn }, { pdf: Buffer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  pdf: [async ({}, run) => run((await makePaper({ pages: 2 })).bytes), { scope: 'worker' }],
  async arxiv({ pdf }, run) {
    const arxiv = await startArxivStandIn([PAPER, OLD_PAPER, MARKUP_PAPER, ...ASTRONOMY], pdf)
    await run(arxiv)
    await arxiv.close()
  },
  arxivUrl: ({ arxiv }, run) => run(arxiv.url),
})

/** Text on the screen that is showing. Those behind it stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true })

export async function searchFor(page: Page, text: string) {
  await page.getByRole('tab', { name: 'Search' }).click()
  const field = page.getByRole('textbox', { name: 'Search arXiv' })
  await field.fill(text)
  await field.press('Enter')
}
