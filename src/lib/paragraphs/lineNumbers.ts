import { type Run, widthOf } from './model'
import { commonest, countOf, splitWhere } from './statistics'

const FEWEST_NUMBERS = 3
/** Manuscripts number every line, or every fifth or tenth. */
const LARGEST_STEP = 10

/** Drops margin counters: integers in a lane of their own that rise evenly, in step with the lines. */
export function withoutLineNumbers(runs: Run[]): Run[] {
  const integers = runs.filter((run) => run.text.length <= 5 && /^\d+$/.test(run.text))
  if (integers.length < FEWEST_NUMBERS) return runs
  const text = runs.filter((run) => run.text.length > 5 || /\p{L}/u.test(run.text))
  const counters = new Set(
    lanesOf(integers.filter(standsClear(runs)))
      .filter((lane) => lane.length >= FEWEST_NUMBERS && countsLines(lane, text))
      .flat(),
  )
  return counters.size > 0 ? runs.filter((run) => !counters.has(run)) : runs
}

/** Exponents, citation marks and numbers in formulas touch the run drawn before or after them. */
const standsClear = (runs: Run[]) => (run: Run) => {
  const touches = (other: Run | undefined) =>
    other !== undefined &&
    Math.abs(other.baseline - run.baseline) < 0.6 * other.size &&
    Math.max(other.left - run.right, run.left - other.right) < 0.3 * other.size
  return !touches(runs[run.order - 1]) && !touches(runs[run.order + 1])
}

/** The outermost lanes and those in gutters matter; a page with many more is a table of numbers. */
const MOST_LANES = 12

function lanesOf(integers: Run[]): Run[][] {
  integers.sort((a, b) => a.left - b.left)
  const lanes = splitWhere(integers, (run, lane) => run.left > lane[0]!.right + 0.2 * run.size)
  const kept =
    lanes.length > MOST_LANES ? [...lanes.slice(0, MOST_LANES / 2), ...lanes.slice(-MOST_LANES / 2)] : lanes
  return kept.map((lane) => lane.sort((a, b) => a.baseline - b.baseline))
}

function countsLines(lane: Run[], text: Run[]): boolean {
  const steps = lane.slice(1).map((run, index) => Number(run.text) - Number(lane[index]!.text))
  const step = commonest(steps, 0)
  if (step.value < 1 || step.value > LARGEST_STEP || step.count < 0.6 * steps.length) return false

  const { left, right, size, baseline: top } = lane[lane.length >> 1]!
  const long = text.filter((run) => widthOf(run) > 3 * run.size)
  const crossing = countOf(long, (run) => run.left < right && run.right > left)
  if (crossing > 2 + 0.05 * long.length) return false

  // The numbers of reference entries also rise evenly, but most lines beside them have none.
  const from = Math.min(top, lane[0]!.baseline) - size
  const to = lane[lane.length - 1]!.baseline + size
  const beside = text.filter(
    (run) => run.baseline > from && run.baseline < to && run.left > right && run.left < right + 2.5 * size,
  )
  return new Set(beside.map((run) => Math.round(run.baseline / size))).size <= 1.4 * lane.length * step.value
}
