import type { Box } from './model'

/** Maps the displayed page to coordinates in which its text reads left to right, top to bottom. */
export interface Frame {
  /** Quarter turns, clockwise, of the text as displayed. */
  turns: number
  /** Right-to-left pages are mirrored, so that indents and column order need no rules of their own. */
  mirrored: boolean
}

export function intoFrame({ turns, mirrored }: Frame, x: number, y: number): [number, number] {
  const along = turns === 0 ? x : turns === 1 ? y : turns === 2 ? -x : -y
  const down = turns === 0 ? y : turns === 1 ? -x : turns === 2 ? -y : x
  return [mirrored ? -along : along, down]
}

export function displayedBox({ turns, mirrored }: Frame, box: Box): Box {
  const back = { turns: (4 - turns) % 4, mirrored: false }
  const side = mirrored ? -1 : 1
  const [x1, y1] = intoFrame(back, side * box.left, box.top)
  const [x2, y2] = intoFrame(back, side * box.right, box.bottom)
  return { left: Math.min(x1, x2), right: Math.max(x1, x2), top: Math.min(y1, y2), bottom: Math.max(y1, y2) }
}
