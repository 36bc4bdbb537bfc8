import { type Fragment, type Run, type Span, widthOf } from './model'

/** pdf.js reports gaps up to 0.6 em as spaces; anything wider may be a gutter. */
export const WIDEST_SPACE = 0.65

/** Chains runs that are drawn in turn and touch, so that stacked scripts and fractions stay in their line. */
export function chainRuns(runs: Run[]): Fragment[] {
  const fragments: Fragment[] = []
  let fragment: Fragment | undefined
  let anchor: Run | undefined
  for (const run of runs) {
    if (fragment && anchor && follows(fragment, run)) {
      fragment.runs.push(run)
      fragment.left = Math.min(fragment.left, run.left)
      fragment.right = Math.max(fragment.right, run.right)
      if (carriesBaseline(run, anchor)) {
        anchor = run
        fragment.baseline = run.baseline
        fragment.size = run.size
      }
    } else {
      anchor = run
      fragment = { left: run.left, right: run.right, baseline: run.baseline, size: run.size, runs: [run] }
      fragments.push(fragment)
    }
  }
  return fragments
}

/** Scripts are smaller than their line, and large operators are single characters. */
function carriesBaseline(run: Run, anchor: Run): boolean {
  if (run.size > 1.1 * anchor.size) return run.text.length > 1 || anchor.text.length <= 3
  if (run.size < 0.9 * anchor.size) return anchor.text.length <= 2 && run.text.length > 12
  return widthOf(run) > widthOf(anchor) || run.text.length > 3
}

/** A drop cap or a watermark beside body text is no part of its line. */
export const comparableSizes = (a: Span, b: Span) =>
  Math.max(a.size, b.size) < 2.15 * Math.min(a.size, b.size)

function follows(fragment: Fragment, run: Run): boolean {
  const em = Math.max(fragment.size, run.size)
  if (!comparableSizes(fragment, run) || run.left > fragment.right + WIDEST_SPACE * em) return false
  const drop = (run.baseline - fragment.baseline) / em
  const stepsBack = (fragment.right - run.left) / em
  if (Math.abs(drop) < 0.2 && run.size > 0.9 * em) return stepsBack < 1.5
  if (Math.abs(drop) < 0.62) return stepsBack < 8 && run.left > fragment.left - 0.5 * em
  // TeX hangs roots, large brackets and operators from a point well above the baseline.
  const hangs = (text: string) => text.length <= 2 && !/[\d.,]/.test(text)
  if (drop < 0) return drop > -1.25 && stepsBack < 0.5 && hangs(run.text)
  return (
    drop < 1.25 && stepsBack < 0.5 && fragment.runs.length === 1 && /^[√∑∏∫([{]$/.test(fragment.runs[0]!.text)
  )
}
