/** Coordinates are points in a frame where the text reads left to right and y grows downwards. */
export interface Box {
  left: number
  right: number
  top: number
  bottom: number
}

/** Anything that stands on a baseline. */
export interface Span {
  left: number
  right: number
  baseline: number
  size: number
}

/** Characters drawn in one font without a wide gap, as pdf.js reports them. */
export interface Run extends Span {
  text: string
  font: string
  monospace: boolean
  rightToLeft: boolean
  /** The file has a space character before this run, however narrow the gap. */
  afterSpace: boolean
  /** Position in the content stream. */
  order: number
}

/** Runs drawn one after another, side by side. */
export interface Fragment extends Span {
  runs: Run[]
}

export interface Line extends Span, Box {
  text: string
  /** The font that covers most of the line, and every font in it from left to right. */
  font: string
  fonts: string[]
  /** The text before the first change of font: a run-in heading or a caption's label. */
  lead: string
  monospace: boolean
  /** Reads as words, not as a formula or a row of numbers. */
  wordy: boolean
  /** The widest blank inside the line, in ems. */
  widestGap: number
  order: number
}

/** The edges of the column that a line is set in. */
export interface Margins {
  left: number
  right: number
  justified: boolean
  /** No column holds the text, so these are only its own edges. */
  assumed?: boolean
}

/** Lines that stand directly under one another. */
export interface Stack {
  lines: Line[]
  margins: Margins
}

/** `label` is text inside a figure or table. Footnotes and side bars are `prose` in another type size. */
export type Role = 'prose' | 'item' | 'heading' | 'caption' | 'equation' | 'label'

/** A paragraph, or the part of one that lies in one column. */
export interface Block extends Box {
  role: Role
  lines: Line[]
  first: Line
  last: Line
  size: number
  font: string
  margins: Margins
  /** Display equations that belong to the block's first or last sentence. */
  displayBefore?: Block
  displayAfter?: Block
}

export const heightOf = (box: Box) => box.bottom - box.top
export const widthOf = (span: { left: number; right: number }) => span.right - span.left

export const horizontalOverlap = (a: { left: number; right: number }, b: { left: number; right: number }) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left)

export const verticalOverlap = (a: Box, b: Box) => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top)

/** Half a point is the smallest step between type sizes; less is rounding or font expansion. */
export const sameSize = (a: number, b: number) => Math.abs(a - b) <= 0.035 * Math.max(a, b)

export function boxAround(boxes: Box[]): Box {
  const around = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity }
  for (const box of boxes) {
    around.left = Math.min(around.left, box.left)
    around.right = Math.max(around.right, box.right)
    around.top = Math.min(around.top, box.top)
    around.bottom = Math.max(around.bottom, box.bottom)
  }
  return around
}

/** The distance from the baseline above to that of the line at `index`, or Infinity at either end. */
export const pitchAt = (lines: Line[], index: number) =>
  index > 0 && index < lines.length ? lines[index]!.baseline - lines[index - 1]!.baseline : Infinity
