import { isText } from './block'
import { type Block, type Box, boxAround, horizontalOverlap } from './model'
import { splitWhere } from './statistics'

/** Real layouts nest a few levels deep; the cap keeps a page of scattered marks linear. */
const DEEPEST_NESTING = 8
const NARROWEST_GUTTER = 3
const MOST_GUTTERS = 16

type Interval = [from: number, to: number]

/** Top to bottom, and column by column wherever a gutter runs between the blocks. */
export function inReadingOrder(blocks: Block[], depth = 0): Block[] {
  if (blocks.length <= 1) return blocks
  const sorted = [...blocks].sort((a, b) => a.top - b.top || a.left - b.left)
  if (depth >= DEEPEST_NESTING) return sorted
  return pastMidPageFloats(regionsOf(bandsOf(sorted))).flatMap((region) => {
    const columns = columnsOf(region)
    return columns.length > 1 ? columns.flatMap((column) => inReadingOrder(column, depth + 1)) : region
  })
}

/** Groups of blocks with blank paper from margin to margin between them. */
function bandsOf(sorted: Block[]): Block[][] {
  let bottom = -Infinity
  return splitWhere(sorted, (block, _band, index) => {
    bottom = Math.max(bottom, sorted[index - 1]!.bottom)
    return block.top > bottom - 0.1 * block.size
  })
}

/** The stretches of the x axis that are covered. */
function cover(intervals: Interval[]): Interval[] {
  const merged: Interval[] = []
  for (const [from, to] of [...intervals].sort((a, b) => a[0] - b[0])) {
    const last = merged[merged.length - 1]
    if (last && from < last[1] + NARROWEST_GUTTER) last[1] = Math.max(last[1], to)
    else merged.push([from, to])
  }
  return merged
}

/** Text claims the width of its column, so that a short line leaves no false gutter beside it. */
const extentOf = (block: Block): Interval =>
  isText(block)
    ? [block.left, Math.max(block.right, block.margins.right - block.size)]
    : [block.left, block.right]

/** Joins consecutive bands that share a gutter: their columns only happen to have a gap at the same height. */
function regionsOf(bands: Block[][]): Block[][] {
  const regions: Block[][] = []
  let covered: Interval[] = []
  for (const band of bands) {
    const own = cover(band.map(extentOf))
    const together = cover([...covered, ...own])
    const region = regions[regions.length - 1]
    const sharesGutter = together.length > 1 && together.length <= MOST_GUTTERS
    if (region && sharesGutter && !startsAfresh(region, band, together)) {
      for (const block of band) region.push(block)
      covered = together
    } else {
      regions.push([...band])
      covered = own
    }
  }
  return regions
}

/** Columns start again under a wide blank if the file, too, finishes the right one before going on at the left. */
function startsAfresh(region: Block[], band: Block[], covered: Interval[]): boolean {
  const recent = region.slice(-MOST_GUTTERS)
  const inLeftColumn = (box: Box) => box.right <= covered[0]![1]
  const upperRight = recent.filter((block) => !inLeftColumn(block) && isRunningText(block)).pop()
  const upperLeft = recent.filter((block) => inLeftColumn(block) && isRunningText(block)).pop()
  const lowerLeft = band.find(inLeftColumn)
  if (!upperRight || !upperLeft || !lowerLeft) return false
  const blank = band[0]!.top - boxAround(recent).bottom
  return (
    blank > 1.5 * upperRight.size &&
    upperLeft.last.order < upperRight.first.order &&
    upperRight.last.order < lowerLeft.first.order
  )
}

/** Columns usually start again under a wide figure, but where the file runs each one past it, so do we. */
function pastMidPageFloats(regions: Block[][]): Block[][] {
  const result: Block[][] = []
  let lastText = -1
  for (const region of regions) {
    const upper = result[lastText]
    const text = region.filter(isRunningText)
    if (upper && text.length > 0 && runsPast(upper.filter(isRunningText), text))
      result[lastText] = [...upper, ...region]
    else {
      if (text.length > 0) lastText = result.length
      result.push(region)
    }
  }
  return result
}

const isRunningText = (block: Block) => isText(block) && block.lines.length > 1

function runsPast(upper: Block[], lower: Block[]): boolean {
  if (upper.length + lower.length > 60) return false
  const [[upperLeft, upperRight], [lowerLeft]] = [splitAtGutters(upper), splitAtGutters(lower)]
  if (!upperLeft || !upperRight || !lowerLeft || splitAtGutters([...upper, ...lower]).length < 2) return false
  const drawnFirst = (column: Block[]) => Math.min(...column.map((block) => block.first.order))
  return (
    drawnFirst(upperLeft) < drawnFirst(lowerLeft) &&
    drawnFirst(lowerLeft) < drawnFirst(upperRight) &&
    horizontalOverlap(upperLeft[0]!, lowerLeft[0]!) > 0
  )
}

function columnsOf(region: Block[]): Block[][] {
  const clean = splitAtGutters(region)
  if (clean.length > 1 || region.length < 3) return clean
  // A pull quote or a figure's text may straddle the gutter, between columns that flow around it.
  const text = splitAtGutters(region.filter((block) => block.role === 'prose' && block.lines.length > 2))
  if (text.length < 2) return clean
  const gutter = boxAround(text[1]!).left - NARROWEST_GUTTER
  return [region.filter((block) => block.left < gutter), region.filter((block) => block.left >= gutter)]
}

function splitAtGutters(blocks: Block[]): Block[][] {
  const sorted = [...blocks].sort((a, b) => a.left - b.left)
  let right = -Infinity
  return splitWhere(sorted, (block, _column, index) => {
    right = Math.max(right, sorted[index - 1]!.right)
    return block.left >= right + NARROWEST_GUTTER
  })
}
