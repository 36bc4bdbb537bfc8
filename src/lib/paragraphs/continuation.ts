import { LEAST_INDENT, startsWithRunInHeading, stopsShort } from './breaks'
import { isText } from './block'
import { adjoins } from './equations'
import { type Block, horizontalOverlap, sameSize, widthOf } from './model'
import type { PageLayout } from './pageLayout'
import { endsClause, endsInHyphen, endsSentence, startsInLowerCase, startsWithBullet } from './wording'

/** A block and where it stands. */
export interface Part {
  layout: PageLayout
  index: number
  block: Block
}

/** Whether the block's last line leaves room to think that the paragraph goes on. */
export function mayGoOn(block: Block): boolean {
  if (!isText(block)) return false
  const { last, margins } = block
  return (
    block.displayAfter !== undefined || !endsSentence(last.text) || margins.right - last.right < 8 * last.size
  )
}

export const mayResume = (block: Block) => isText(block) && !startsWithBullet(block.first.text)

/** Whether two blocks belong to the same stream of text: the body, the footnotes, a side bar. */
export function sameFlow(a: Part, b: Part): boolean {
  if (!isText(a.block) || !isText(b.block)) return false
  const measure = ({ block }: Part) => widthOf(block.margins) / block.size
  if (sameSize(a.block.size, b.block.size)) {
    const sharesFont = (one: Block, other: Block) => one.lines.some((line) => line.fonts.includes(other.font))
    if (sharesFont(a.block, b.block) || sharesFont(b.block, a.block)) return true
    // Some files embed a font anew for each page.
    const renamed = !a.layout.fonts.has(b.block.font) && !b.layout.fonts.has(a.block.font)
    return renamed && Math.abs(measure(a) - measure(b)) < 3
  }
  return !sameSize(a.layout.scale, b.layout.scale) && Math.abs(measure(a) - measure(b)) < 1
}

/** Whether `after` goes on with the paragraph of `before`, the block that precedes it in the same flow. */
export function continues(before: Part, after: Part, between: Block[]): boolean {
  const { block: upper, layout } = before
  const lower = after.block
  const { last } = upper
  const { first } = lower
  const samePage = layout.page === after.layout.page
  const lowerCase = startsInLowerCase(first.text)
  const indented = startsIndented(upper, lower)
  const afterHeading = between.some((block) => headsSection(block, lower))
  const inBody = sameSize(upper.size, layout.style.bodySize)

  if (upper.displayAfter) {
    if (afterHeading || lower.role === 'item') return false
    if (lowerCase || /^Where\b/.test(first.text)) return true
    if (indented || startsWithRunInHeading(first, upper.font)) return false
    return layout.style.indents(upper.size) && (between.length === 0 || !samePage)
  }
  if (lower.displayBefore) return !afterHeading && !endsSentence(last.text)

  if (samePage && lowerCase && surroundPicturedFormula(upper, lower, between)) return true

  const finished = endsClause(last.text)
  const full = !stopsShort(last, first, upper.margins)
  const directlyUnder = samePage && adjoins(upper, lower)
  if (!finished && (lowerCase || endsInHyphen(last.text)) && lower.role === 'prose') {
    return (
      full ||
      (!directlyUnder && !afterHeading && !stopsShort(last, first, { ...upper.margins, justified: false }))
    )
  }
  if (!full || indented || afterHeading) return false
  if (lower.role === 'item' && (finished || upper.role === 'item' || lower.lines.length > 1)) return false
  if (directlyUnder)
    return (
      !finished &&
      between.every((block) => block.role === 'label') &&
      lower.top - upper.bottom < 1.2 * last.size &&
      inBody
    )
  if (!sameMeasure(before, after)) return false
  if (!finished) return inBody || upper.lines.length > 1
  if (lowerCase) return true
  if (!inBody || startsWithRunInHeading(first, upper.font) || upper.role === 'item') return false
  // A paragraph gap cannot be seen at the top of a column, but within one it can.
  return !samePage || lower.top < upper.top || lower.left > upper.right
}

/** Word processors and older journals draw formulas as pictures, which leave only a blank in the sentence. */
function surroundPicturedFormula(upper: Block, lower: Block, between: Block[]): boolean {
  const blank = (lower.top - upper.bottom) / upper.size
  const sameColumn = horizontalOverlap(upper, lower) > 0
  return (
    between.length === 0 &&
    sameColumn &&
    blank > 2 &&
    blank < 10 &&
    !endsSentence(upper.last.text) &&
    lower.role === 'prose'
  )
}

/** The first line stands to the right of where the paragraph's next line would. */
function startsIndented(upper: Block, lower: Block): boolean {
  const { first, lines, margins, size } = lower
  const second = lines[1]
  if (second && Math.abs(first.left - second.left) > LEAST_INDENT * size) return true
  const hang = upper.lines.length > 1 && !upper.displayAfter ? upper.last.left - upper.margins.left : 0
  const inset = first.left - margins.left
  return (
    inset > LEAST_INDENT * size &&
    (upper.role === 'item' ? false : Math.abs(inset - hang) > LEAST_INDENT * size)
  )
}

/** A heading stands right above its section; bold words in a figure, a table or a footnote do not. */
const headsSection = (block: Block, lower: Block) =>
  block.role === 'heading' && block.size > 0.8 * lower.size && adjoins(block, lower)

function sameMeasure(a: Part, b: Part): boolean {
  const measure = ({ block }: Part) => widthOf(block.margins) / block.size
  const inBody = ({ block, layout }: Part) => sameSize(block.size, layout.style.bodySize)
  const ratio = measure(a) / measure(b)
  return (ratio > 0.85 && ratio < 1 / 0.85) || (inBody(a) && inBody(b) && a.layout.page !== b.layout.page)
}
