import { makePaper } from './papers/makePaper'
import {
  backToLibrary,
  button,
  deleteFromLibrary,
  expectReading,
  goToPage,
  importPaper,
  libraryItem,
  openFromLibrary,
  pickFile,
} from './support/actions'
import { expect, test } from './support/app'
import { stored } from './support/storage'

test('acceptance check 1: import from picker', async ({ app: { page } }) => {
  const paper = await makePaper({ pages: 12 })
  await expect(page.getByText('No documents yet')).toBeVisible()
  await pickFile(page, paper)
  await expectReading(page, 1)

  await backToLibrary(page)
  const item = libraryItem(page, paper.title)
  for (const fact of ['12 pages', 'Imported', 'First Author, Second Author', 'Opened']) {
    await expect(item).toContainText(fact)
  }
  await expect
    .poll(() => item.locator('img').evaluate((cover: HTMLImageElement) => cover.naturalWidth))
    .toBeGreaterThan(0)
})

test('a duplicate opens the existing document, or is kept beside it', async ({ app: { page } }) => {
  const paper = await makePaper({ pages: 4 })
  await importPaper(page, paper)
  await goToPage(page, 3)
  await backToLibrary(page)

  await pickFile(page, { ...paper, fileName: 'COPY.PDF' })
  await expect(page.getByText('Open existing or keep both?')).toBeVisible()
  await button(page, 'Open existing').click()
  await expectReading(page, 3)
  await backToLibrary(page)
  await expect(page.getByRole('listitem')).toHaveCount(1)

  await pickFile(page, paper)
  await button(page, 'Keep both').click()
  await expectReading(page, 1)
  await backToLibrary(page)
  await expect(page.getByRole('listitem')).toHaveCount(2)

  await deleteFromLibrary(page, paper.title)
  await expect(page.getByRole('listitem')).toHaveCount(1)
  await openFromLibrary(page, paper.title)
  await expectReading(page, 3)
})

test('a password is asked once, and a wrong one imports nothing', async ({ app }) => {
  const { page } = app
  const paper = await makePaper({ pages: 2, password: 'open sesame' })
  const field = page.getByLabel('Password', { exact: true })
  await pickFile(page, paper)
  await field.fill('guess')
  await field.press('Enter')
  await expect(page.getByText('Wrong password')).toBeVisible()
  await button(page, 'Cancel').click()
  await expect.poll(() => stored(page, 'files')).toEqual({})

  await pickFile(page, paper)
  await field.fill('open sesame')
  await button(page, 'Open').click()
  await expectReading(page)
  expect(JSON.stringify(await stored(page, 'records'))).not.toContain('open sesame')

  await app.restart()
  await app.page.getByRole('listitem').getByText('2 pages').click()
  await expectReading(app.page)
})

test('a file that is no sound PDF is refused with its cause', async ({ app: { page } }) => {
  const { bytes } = await makePaper({ pages: 4 })
  for (const [content, cause] of [
    [Buffer.from('<!doctype html><title>Sign in</title>'), 'holds something else'],
    [bytes.subarray(0, bytes.length / 2), 'damaged or incomplete'],
    [Buffer.alloc(0), 'is empty'],
  ] as const) {
    await pickFile(page, { fileName: 'paper.pdf', bytes: content })
    await expect(page.getByRole('alert')).toContainText("Couldn't read this PDF")
    await expect(page.getByRole('alert')).toContainText(cause)
    await button(page, 'OK').click()
    expect(await stored(page, 'files')).toEqual({})
  }
  await expect(page.getByText('No documents yet')).toBeVisible()
})

test('a PDF dropped on the window opens, whatever its name', async ({ app: { page } }) => {
  const { bytes } = await makePaper({ pages: 2 })
  const dataTransfer = await page.evaluateHandle((base64) => {
    const transfer = new DataTransfer()
    transfer.items.add(new File([Uint8Array.fromBase64(base64)], 'download'))
    return transfer
  }, bytes.toString('base64'))
  await page.getByText('No documents yet').dispatchEvent('drop', { dataTransfer })
  await expectReading(page)
})
