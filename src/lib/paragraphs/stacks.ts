import { horizontalOverlap, type Line, type Margins, type Stack, widthOf } from './model'
import { createSpanGrid } from './spanGrid'
import { commonest, countOf, splitWhere } from './statistics'
import type { TypeStyle } from './typeStyle'

/** Lines of similar size, each the only one under the one before, however loosely spaced. */
export type Chain = Line[]

/** Double spacing, with room for a paragraph gap. */
const LOOSEST_PITCH_EMS = 3.2
const NARROWEST_COLUMN_EMS = 9
const MOST_COLUMNS = 60

/** `lines` are sorted from the top down. */
export function chainLines(lines: Line[]): Chain[] {
  const near = createSpanGrid(lines)
  const neighbour = (line: Line, direction: 1 | -1) => {
    const from = line.baseline + direction * 0.7 * line.size
    const to = line.baseline + direction * LOOSEST_PITCH_EMS * line.size
    const found = near(line.left, line.right, Math.min(from, to), Math.max(from, to)).filter(
      (other) =>
        other.size < 2.2 * line.size && (other.size > 0.75 * line.size || widthOf(other) > 4 * line.size),
    )
    let nearest = found[0]
    for (const other of found) if ((other.baseline - nearest!.baseline) * direction < 0) nearest = other
    const tied = (other: Line) => Math.abs(other.baseline - nearest!.baseline) < 0.5 * line.size
    return countOf(found, tied) === 1 ? nearest : undefined
  }

  const chainEndingAt = new Map<Line, Chain>()
  const chains: Chain[] = []
  for (const line of lines) {
    const above = neighbour(line, -1)
    const similar = above && Math.max(above.size, line.size) < 1.25 * Math.min(above.size, line.size)
    let chain = similar && neighbour(above, 1) === line ? chainEndingAt.get(above) : undefined
    if (chain) chain.push(line)
    else chains.push((chain = [line]))
    chainEndingAt.set(line, chain)
  }
  return chains
}

/** Cuts chains at gaps wider than a blank line's half, and finds the column that each piece is set in. */
export function findStacks(chains: Chain[], style: TypeStyle, columnsElsewhere: () => Margins[]): Stack[] {
  const stacks = chains
    .flatMap((chain) => splitWhere(chain, (_line, _group, index) => isSetOff(chain, index, style)))
    .map((lines) => ({ lines, margins: marginsOf(lines) }))
  const columns = stacks.filter((stack) => showsItsColumn(stack.lines)).slice(0, MOST_COLUMNS)
  return stacks.map((stack) =>
    showsItsColumn(stack.lines)
      ? stack
      : {
          lines: stack.lines,
          margins: hostOf(stack, columns) ?? columnsElsewhere().find(holds(stack)) ?? stack.margins,
        },
  )
}

/** The columns of a page, as far as its longer chains show them. */
export const columnsOf = (chains: Chain[]) =>
  chains.filter(showsItsColumn).slice(0, MOST_COLUMNS).map(marginsOf)

function isSetOff(chain: Chain, index: number, style: TypeStyle): boolean {
  const pitchAt = (at: number) => (chain[at]?.baseline ?? NaN) - (chain[at - 1]?.baseline ?? NaN)
  const { size } = chain[index]!
  const pitch = pitchAt(index)
  if (pitch < style.pitchOf(size) + 0.45 * size) return false
  const repeats = (at: number) => Math.abs(pitchAt(at) - pitch) < 0.1 * size
  return !(chain[index - 1]!.wordy && (repeats(index - 1) || repeats(index + 1)))
}

const isLong = (line: Line) => line.wordy && widthOf(line) > NARROWEST_COLUMN_EMS * line.size

function showsItsColumn(lines: Line[]): boolean {
  return lines.length >= 3 && countOf(lines, isLong) >= Math.max(2, lines.length / 3)
}

function marginsOf(lines: Line[]): Margins {
  const em = lines[0]!.size
  if (lines.length === 1) return { left: lines[0]!.left, right: lines[0]!.right, justified: false }
  const lefts = lines.map((line) => line.left).sort((a, b) => a - b)
  const rights = lines.map((line) => line.right).sort((a, b) => b - a)
  // Hyphens and stops may hang a little way into the margin.
  const flush = commonest(rights, 0.3 * em)
  const beyond = countOf(rights, (right) => right > flush.value + 0.5 * em)
  const justified = flush.count >= Math.max(2, 0.45 * lines.length) && beyond <= 0.12 * lines.length
  return { left: lefts[0]!, right: justified ? flush.value : rights[0]!, justified }
}

const holds =
  ({ lines, margins }: Stack) =>
  (column: Margins) =>
    horizontalOverlap(margins, column) >= widthOf(margins) - 1.5 * lines[0]!.size &&
    horizontalOverlap(margins, column) > 0

/** The margins of the nearest column above or below that is wide enough to hold the stack. */
function hostOf(stack: Stack, columns: Stack[]): Margins | undefined {
  const { baseline } = stack.lines[0]!
  const fits = holds(stack)
  let host: Margins | undefined
  let nearest = Infinity
  for (const { lines, margins } of columns) {
    const distance = Math.max(lines[0]!.baseline - baseline, baseline - lines[lines.length - 1]!.baseline)
    const otherType = Math.abs(lines[1]!.size - stack.lines[0]!.size) > 0.3
    const cost = distance + (otherType ? 1000 : 0)
    if (cost < nearest && fits(margins)) {
      host = margins
      nearest = cost
    }
  }
  return host
}
