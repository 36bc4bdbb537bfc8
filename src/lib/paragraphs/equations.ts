import { type Block, horizontalOverlap, type Line, widthOf } from './model'
import { blockOf, isText } from './block'
import { splitWhere } from './statistics'
import { endsSentence, startsInLowerCase } from './wording'

const RELATION = /[=<>≤≥≈≡∼≃≅∝∈⊂⊆→←↔⇒⇔⇌↦≠≪≫∑∏∫¼]/
const EQUATION_NUMBER = /(?:^|\s)[(ð](?:[A-Z]\.?)?\d{1,3}(?:\.\d{1,3})?[a-z]?[)Þ]$/
/** In ems: the most blank between the rows of one display, and between a display and its sentence. */
const WIDEST_ROW_GAP = 1.6
const WIDEST_DISPLAY_GAP = 3.2

const isNumbered = (line: Line, block: Block) =>
  line.right > block.margins.right - line.size &&
  EQUATION_NUMBER.test(line.text.slice(-12)) &&
  (line.widestGap > 0.9 || line.text.length < 9)

/** Anything that may be a piece of a display: a row, a numerator, a limit, a number in the margin. */
function isPiece(block: Block): boolean {
  if (block.role === 'caption' || block.first.monospace) return false
  const { margins, size } = block
  if (block.role === 'label') return !leadsIn(block)
  if (block.lines.every((line) => isNumbered(line, block))) return true
  const inset = block.left > margins.left + 1.8 * size && block.right < margins.right - size
  if (inset) return block.lines.every((line) => !line.wordy || RELATION.test(line.text))
  return (
    block.lines.length === 1 &&
    !block.first.wordy &&
    widthOf(block) < 0.95 * widthOf(margins) &&
    RELATION.test(block.first.text)
  )
}

/** Gathers the pieces of each display equation, and hands it to the sentence that it is part of. */
export function attachEquations(ordered: Block[]): Block[] {
  const pieces = new Set(ordered.filter(isPiece))
  let bottom = -Infinity
  const blocks = splitWhere(ordered, (block, group) => {
    const previous = group[group.length - 1]!
    bottom = group.length === 1 ? previous.bottom : Math.max(bottom, previous.bottom)
    const sameColumn = horizontalOverlap(block.margins, previous.margins) > 0
    return !(
      pieces.has(block) &&
      pieces.has(previous) &&
      sameColumn &&
      block.top - bottom < WIDEST_ROW_GAP * block.size
    )
  }).flatMap((group) => (pieces.has(group[0]!) && isEquation(group) ? [equationOf(group)] : group))

  return blocks.filter((block, index) => {
    if (block.role !== 'equation') return true
    const before = blocks[index - 1]
    const after = blocks[index + 1]
    if (before && leadsIn(before) && adjoins(before, block) && !endsSentence(before.last.text)) {
      before.displayAfter = block
      if (before.role === 'label') before.role = 'prose'
    } else if (after && isText(after) && adjoins(block, after) && startsInLowerCase(after.first.text))
      after.displayBefore = block
    else return true
    return false
  })
}

/** Words at the start of a line, even a few such as "and thus", may lead into a display. */
const leadsIn = (block: Block) =>
  isText(block) ||
  (block.role === 'label' &&
    block.first.wordy &&
    block.left < block.margins.left + 2.2 * block.size &&
    !RELATION.test(block.first.text))

export function adjoins(upper: Block, lower: Block): boolean {
  const gap = lower.top - upper.bottom
  const em = Math.max(upper.size, lower.size)
  return gap > -em && gap < WIDEST_DISPLAY_GAP * em && horizontalOverlap(upper.margins, lower.margins) > 0
}

/** A table has many cells and few relations. */
function isEquation(group: Block[]): boolean {
  const lines = group.flatMap((block) => block.lines)
  if (group.some((block) => block.lines.some((line) => isNumbered(line, block))))
    return lines.length > 1 || lines[0]!.text.length > 8
  return lines.length <= 12 * lines.filter((line) => RELATION.test(line.text)).length
}

function equationOf(group: Block[]): Block {
  const lines = group.flatMap((block) => block.lines).sort((a, b) => a.order - b.order)
  return blockOf(lines, group[0]!.margins, 'equation')
}
