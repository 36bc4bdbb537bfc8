import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { ROOT } from './setup/commands.mjs'
import { lockedPackages } from './setup/dependencies.mjs'

/** pdf.js keeps the licences of its data beside the data. */
const PDFJS_DATA = ['cmaps', 'iccs', 'standard_fonts', 'wasm'].map(
  (folder) => `node_modules/pdfjs-dist/${folder}`,
)

const RULE = '='.repeat(80)

const read = (path: string) => readFileSync(join(ROOT, path), 'utf8').trim()

/** The folders of the packages that the app depends on, directly or not. */
export const shippedPackages = () =>
  lockedPackages(ROOT)
    .filter(({ folder, dev }) => !dev && existsSync(join(ROOT, folder)))
    .map(({ folder }) => folder)

const licenseFiles = (folder: string) =>
  readdirSync(join(ROOT, folder), { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|copying|copyright|notice)/i.test(entry.name))
    .map(({ name }) => `${folder}/${name}`)

/** The project's licence and notices, then each distinct third-party text under the files that hold it. */
export function collectLicenses() {
  const filesByText = Map.groupBy([...PDFJS_DATA, ...shippedPackages()].flatMap(licenseFiles), read)
  const thirdParty = [...filesByText].map(
    ([text, files]) => `${files.join('\n').replaceAll('node_modules/', '')}\n\n${text}`,
  )
  return `${[read('LICENSE'), read('NOTICE.md'), ...thirdParty].join(`\n\n${RULE}\n`)}\n`
}
