import { expect, type Page } from '@playwright/test'
import { button } from './actions'

export const summarySection = (page: Page, title: string) =>
  page.getByRole('group', { name: title, exact: true })

/** A click just after the panel has taken room from the viewer's frame can be lost, so it waits for the pointer. */
export async function openSummarySheet(page: Page) {
  await button(page, 'Summary').click()
  await expect(async () => {
    await button(page, 'Close').hover()
    expect(await button(page, 'Close').evaluate((close) => close.matches(':hover'))).toBe(true)
  }).toPass()
}

/** Call it in the Reader, on a document without a summary. */
export async function startSummary(page: Page) {
  await openSummarySheet(page)
  await button(page, 'Generate').click()
}

export const expectSummary = (page: Page) => expect(button(page, 'Regenerate')).toBeVisible()
