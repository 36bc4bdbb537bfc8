import type { Line } from '../../src/lib/paragraphs/model'
import { joinLines } from '../../src/lib/paragraphs/paragraphText'
import { readSpelling } from '../../src/lib/paragraphs/vocabulary'

/** Joining looks at nothing of a line but its text. */
const linesOf = (text: string) =>
  text
    .split('\n')
    .map((line) => ({ text: line.replace(/[\s\0]+/g, ' ').trim() }) as Line)
    .filter((line) => line.text)

/** Makes running text of selected lines. The pages around them show which hyphens belong to their words. */
export const cleanSelection = (selected: string, pages: string[]) =>
  joinLines(linesOf(selected), () => pages.map((page) => readSpelling(linesOf(page))))
