import { type Run, widthOf } from './model'
import { splitWhere } from './statistics'
import { UNSPACED_SCRIPT } from './wording'

/** Kerning and italic correction stay below this many ems; the tightest word space is above it. */
const NARROWEST_SPACE = 0.13

const pairs = (from: string, to: string) =>
  new Map([...from].map((character, index) => [character, to[index]!]))
const RAISED = pairs('0123456789+-−–(),', '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁽⁾,')
const LOWERED = pairs('0123456789+-−–()', '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₍₎')
const COMBINING = pairs(
  '´`¨ˆ^˜~¯ˉ˘˙˚˝ˇ¸˛',
  '\u0301\u0300\u0308\u0302\u0302\u0303\u0303\u0304\u0304\u0306\u0307\u030A\u030B\u030C\u0327\u0328',
)
/** Signs that are raised by nature and need no marking. */
const RAISED_SIGNS = /^[*∗†‡§¶′″'’°◦®™©,]+$/

type Level = 'base' | 'raised' | 'lowered'

/** The text of a line's runs, given from left to right. */
export function spellLine(runs: Run[], baseline: number, size: number): string {
  if (runs.length === 1) return runs[0]!.text
  const ordered = inLogicalOrder(withAccentsAttached(runs))
  let text = ''
  let script = ''
  let level: Level = 'base'
  let previous: Run | undefined
  let localBaseline = baseline
  let reach = -Infinity
  for (const run of ordered) {
    const runLevel = levelOf(run, localBaseline, size)
    // Following the baseline along the line keeps a crooked scan from reading as scripts.
    if (runLevel === 'base' && Math.abs(run.baseline - localBaseline) < 0.15 * size)
      localBaseline = run.baseline
    const space = previous && isSpaced(previous, run, reach, size) ? ' ' : ''
    if (runLevel !== level) {
      text += marked(script, level) + space
      script = ''
      level = runLevel
    } else if (level === 'base') text += space
    else script += space
    if (level === 'base') text += run.text
    else script += run.text
    reach = run.rightToLeft ? run.right : Math.max(reach, run.right)
    previous = run
  }
  return text + marked(script, level)
}

function levelOf(run: Run, baseline: number, size: number): Level {
  if (run.size > 0.9 * size) return 'base'
  const rise = (baseline - run.baseline) / size
  return rise > 0.18 ? 'raised' : rise < -0.08 ? 'lowered' : 'base'
}

function isSpaced(previous: Run, run: Run, reach: number, size: number): boolean {
  const backwards = run.right <= previous.left + 0.2 * size && (run.rightToLeft || previous.rightToLeft)
  const gap = (backwards ? previous.left - run.right : run.left - reach) / size
  if (gap < 0.9 && UNSPACED_SCRIPT.test(previous.text.slice(-1)) && UNSPACED_SCRIPT.test(run.text[0]!))
    return false
  return gap > NARROWEST_SPACE || (run.afterSpace && run.order === previous.order + 1 && gap > -0.2)
}

/** Unicode's raised and lowered figures where they exist, and TeX's notation otherwise. */
function marked(script: string, level: Level): string {
  if (script === '' || (level === 'raised' && RAISED_SIGNS.test(script))) return script.replace('◦', '°')
  const forms = level === 'raised' ? RAISED : LOWERED
  const characters = [...script.replaceAll(' ', '')]
  if (characters.every((character) => forms.has(character))) {
    return characters.map((character) => forms.get(character)).join('')
  }
  return (level === 'raised' ? '^' : '_') + (characters.length === 1 ? script : `{${script}}`)
}

/** TeX draws an accent as a character of its own, then steps back to draw the letter under it. */
function withAccentsAttached(runs: Run[]): Run[] {
  const attached: Run[] = []
  for (let run of runs) {
    const previous = attached[attached.length - 1]
    if (previous && run.left < previous.right - 0.15 * run.size) {
      const accentBefore = COMBINING.get(previous.text.slice(-1))
      const accentAfter = COMBINING.get(run.text[0]!)
      if (accentBefore && /^\p{L}/u.test(run.text)) {
        const [letter = ''] = run.text
        const text =
          previous.text.slice(0, -1) + accented(letter, accentBefore) + run.text.slice(letter.length)
        const { left, afterSpace } = previous
        attached.pop()
        run = { ...run, text, left: Math.min(left, run.left), afterSpace }
      } else if (accentAfter && /\p{L}$/u.test(previous.text.slice(-1))) {
        const text =
          previous.text.slice(0, -1) + accented(previous.text.slice(-1), accentAfter) + run.text.slice(1)
        attached.pop()
        run = { ...previous, text, right: Math.max(previous.right, run.right) }
      }
    }
    attached.push(run)
  }
  return attached
}

const accented = (letter: string, accent: string) =>
  ((letter === 'ı' ? 'i' : letter === 'ȷ' ? 'j' : letter) + accent).normalize('NFC')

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
