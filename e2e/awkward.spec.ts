import { existsSync, readFileSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { backToLibrary, button, expectReading, libraryItem, pickFile } from './support/actions'
import { expect, test } from './support/app'

interface Expected {
  opens: boolean
  pages: number | null
  password: string | null
  metadataTitle?: string
}

const FOLDER = resolve('../shared/awkward')
const INDEX = join(FOLDER, 'expected.json')

test('every awkward file imports, or is refused, as expected', async ({ app: { page } }) => {
  test.skip(!existsSync(INDEX), 'The folder of awkward files is not beside the checkout')
  test.slow()
  const files: [string, Expected][] = Object.entries(JSON.parse(readFileSync(INDEX, 'utf8')))
  for (const [name, { opens, pages, password, metadataTitle }] of files) {
    await test.step(name, async () => {
      await pickFile(page, join(FOLDER, name))
      if (!opens) {
        await expect(page.getByRole('alert')).toContainText("Couldn't read this PDF")
        return button(page, 'OK').click()
      }
      if (password) {
        await page.getByLabel('Password', { exact: true }).fill(password)
        await button(page, 'Open').click()
      }
      await expectReading(page)
      await backToLibrary(page)
      await expect(page.getByRole('listitem').first()).toContainText(`${pages} page`)
      if (metadataTitle) await expect(libraryItem(page, name.replace('.pdf', ''))).toBeVisible()
    })
  }
  await expect(page.getByText(`${files.filter(([, { opens }]) => opens).length} documents`)).toBeVisible()
})
