import type { Block, Line } from '../../src/lib/paragraphs/model'
import { paragraphText } from '../../src/lib/paragraphs/paragraphText'
import { readSpelling } from '../../src/lib/paragraphs/vocabulary'
import { normalizeUnicode } from '../pdfjs'

/** Selected lines have no geometry, so each is taken to reach its margin. */
const linesOf = (text: string) =>
  (normalizeUnicode(text) as string)
    .replace(/\u00AD(?=\n)/g, '-')
    .replace(/[\0\u00AD]/g, '')
    .split('\n')
    .map((line) => ({ text: line.replace(/\s+/g, ' ').trim(), right: 0, size: 1 }) as Line)
    .filter((line) => line.text)

/** Makes running text of selected lines. The pages around them show which hyphens belong to their words. */
export function cleanSelection(selected: string, pages: string[]) {
  const block = { lines: linesOf(selected), margins: { right: 0 } } as Block
  if (block.lines.length === 0) return ''
  return paragraphText([block], () => pages.map((page) => readSpelling(linesOf(page))))
}
