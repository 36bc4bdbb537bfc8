import { withAccentsAttached } from './accents'
import { type Run, widthOf } from './model'
import { levelOf, spellStretches, type Stretch } from './scripts'
import { splitWhere } from './statistics'
import { UNSPACED_SCRIPT } from './wording'

/** Kerning and italic correction stay below this many ems; the tightest word space is above it. */
const NARROWEST_SPACE = 0.13

/** The text of a line's runs, given from left to right. */
export function spellLine(runs: Run[], baseline: number, size: number): string {
  if (runs.length === 1) return runs[0]!.text
  const stretches: Stretch[] = []
  let previous: Run | undefined
  let localBaseline =
    Math.abs(runs[0]!.baseline - baseline) < 0.6 * size &&
    runs[0]!.size > 0.9 * size &&
    runs[0]!.text.length > 2
      ? runs[0]!.baseline
      : baseline
  let reach = -Infinity
  for (const run of inLogicalOrder(withAccentsAttached(runs))) {
    const level = levelOf(run, localBaseline, size)
    // Following the baseline along the line keeps a crooked scan from reading as scripts.
    if (level === 'base' && run.size > 0.9 * size && Math.abs(run.baseline - localBaseline) < 0.2 * size)
      localBaseline = run.baseline
    const spaceBefore = previous !== undefined && isSpaced(previous, run, reach, size)
    const stretch = stretches[stretches.length - 1]
    if (stretch?.level === level) {
      stretch.text += spaceBefore ? ` ${run.text}` : run.text
      stretch.right = Math.max(stretch.right, run.right)
    } else stretches.push({ level, text: run.text, spaceBefore, left: run.left, right: run.right })
    reach = run.rightToLeft ? run.right : Math.max(reach, run.right)
    previous = run
  }
  return spellStretches(stretches, size)
}

function isSpaced(previous: Run, run: Run, reach: number, size: number): boolean {
  const backwards = run.right <= previous.left + 0.2 * size && (run.rightToLeft || previous.rightToLeft)
  const gap = (backwards ? previous.left - run.right : run.left - reach) / size
  if (gap < 0.9 && UNSPACED_SCRIPT.test(previous.text.slice(-1)) && UNSPACED_SCRIPT.test(run.text[0]!))
    return false
  // pdf.js also takes the italic correction after a symbol for a space.
  if (previous.text.length === 1 && gap < 0.2 && /^[(),.]/.test(run.text)) return false
  return (
    gap > NARROWEST_SPACE ||
    (run.afterSpace && run.order === previous.order + 1 && gap > -0.2 && previous.size > 0.9 * size)
  )
}

/** pdf.js orders the characters within a run. Runs of a right-to-left line go backwards, but Latin phrases do not. */
function inLogicalOrder(runs: Run[]): Run[] {
  if (!runs.some((run) => run.rightToLeft)) return runs
  const latin = (run: Run) => !run.rightToLeft && /[\p{L}\d]/u.test(run.text)
  const balance = runs.reduce(
    (sum, run) => sum + (run.rightToLeft ? 1 : latin(run) ? -1 : 0) * widthOf(run),
    0,
  )
  const leftToRight = balance > 0 ? latin : (run: Run) => !run.rightToLeft
  const phrases = splitWhere(
    [...runs].sort((a, b) => a.left - b.left),
    (run, phrase) => leftToRight(run) !== leftToRight(phrase[0]!),
  ).map((phrase) => (leftToRight(phrase[0]!) ? phrase : phrase.reverse()))
  return (balance > 0 ? phrases.reverse() : phrases).flat()
}
