import { type Block, boxAround, type Line, type Margins, type Role, sameSize, widthOf } from './model'
import { countOf, heaviest } from './statistics'
import type { TypeStyle } from './typeStyle'
import {
  captionLabel,
  endsClause,
  startsInLowerCase,
  startsListItem,
  startsWithSectionNumber,
} from './wording'

export function blockOf(lines: Line[], margins: Margins, role: Role): Block {
  const { left, right, top, bottom } = boxAround(lines)
  return {
    left,
    right,
    top,
    bottom,
    role,
    lines,
    first: lines[0]!,
    last: lines[lines.length - 1]!,
    size: heaviest(lines, (line) => line.size, widthOf)!,
    font: heaviest(lines, (line) => line.font, widthOf)!,
    margins,
  }
}

export interface Surroundings {
  style: TypeStyle
  bodyFont: string | undefined
  /** Whether other text stands beside the line within its column, as in a table. */
  sharesRow(line: Line, margins: Margins): boolean
}

export function roleOf(block: Block, { style, bodyFont, sharesRow }: Surroundings): Role {
  const { lines, first, last, margins, size } = block
  if (isCaption(first, lines.length)) return 'caption'
  const tabular = (line: Line) => line.widestGap > 2.5 || sharesRow(line, margins)
  const fills = widthOf(block) > 0.85 * widthOf(margins) && widthOf(block) > 9 * size
  if (!fills && countOf(lines, tabular) > lines.length / 2) return 'label'
  if (lines.length <= 3 && first.wordy && !startsInLowerCase(first.text)) {
    const ownFont = !lines.some((line) => line.fonts.includes(bodyFont ?? '') && line.font === bodyFont)
    const larger = size > style.bodySize && !sameSize(size, style.bodySize)
    const titled = startsWithSectionNumber(first.text) || !/\p{Ll}/u.test(first.text)
    const unpunctuated = !endsClause(last.text) && !/[,;-]$/.test(last.text)
    const open = last.right < margins.right - size
    if (
      size > 0.75 * style.bodySize &&
      (larger ? unpunctuated || lines.length === 1 : open && (ownFont || titled) && unpunctuated)
    ) {
      return 'heading'
    }
  }
  if (startsListItem(first.text) && (lines.length === 1 || lines[1]!.left > first.left + 0.3 * size))
    return 'item'
  if (fills && lines.some((line) => line.wordy)) return 'prose'
  const inset = (block.left - margins.left) / size
  if (inset > 4.5 || widthOf(margins) < 9 * size) return 'label'
  return lines.some((line) => line.wordy) || (inset < 0.3 && endsClause(last.text)) ? 'prose' : 'label'
}

/** "Figure 2 shows" starts a sentence; a caption sets its label off by punctuation, font or a capital. */
function isCaption(first: Line, lineCount: number): boolean {
  const label = captionLabel(first.text)
  if (!label || !/^\P{Ll}/u.test(label)) return false
  const rest = first.text.slice(label.length)
  if (rest === '.') return lineCount > 1
  return /^(?:$|\s?[.:|—–]|\s-\s|\s\(?[\p{Lu}\p{Lo}](?!\)?\s\p{Ll}+s\s))/u.test(rest)
}
