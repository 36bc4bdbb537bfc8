import { type Block, boxAround, type Line, type Margins, type Role, widthOf } from './model'
import { heaviest } from './statistics'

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

export const isText = ({ role }: Block) => role === 'prose' || role === 'item'
