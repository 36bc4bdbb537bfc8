import { expect, type Page } from '@playwright/test'
import { makePaper, type PaperOptions } from '../papers/makePaper'
import type { SetParagraph } from '../papers/typesetter'
import { button, importPaper, tapPoint } from './actions'

export const popover = (page: Page) => page.getByRole('dialog', { name: 'Translation', exact: true })
export const translated = (page: Page) => popover(page).getByTestId('translated')
export const tapParagraph = (page: Page, paragraph: SetParagraph) => tapPoint(page, paragraph.taps[0]!)

/** From the Library to a new paper in Translate mode. */
export async function startTranslating(page: Page, options?: PaperOptions) {
  const paper = await makePaper({ pages: 2, ...options })
  await importPaper(page, paper)
  await button(page, 'Translate').click()
  return paper
}

/** Copy works only once the whole answer is there. */
export async function expectTranslation(page: Page, text: string) {
  await expect(translated(page)).toHaveText(text)
  await expect(button(page, 'Copy')).toBeEnabled()
}
