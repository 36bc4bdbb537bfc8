import { type Line, sameSize, widthOf } from './model'
import type { Chain } from './stacks'
import { commonest, heaviest } from './statistics'
import { endsSentence } from './wording'

/** The habits of the document's typesetting, measured on a few neighbouring pages. */
export interface TypeStyle {
  bodySize: number
  /** The usual distance between baselines in type of this size. */
  pitchOf(size: number): number
  /** Whether paragraphs in type of this size start with an indent. */
  indents(size: number): boolean
}

const USUAL_PITCH_EMS = 1.2

export function measureTypeStyle(chains: Chain[]): TypeStyle {
  const pairs: [Line, Line][] = []
  for (const chain of chains) {
    for (let index = 1; index < chain.length; index++) {
      const above = chain[index - 1]!
      const line = chain[index]!
      if (above.wordy && widthOf(above) > 9 * above.size && sameSize(above.size, line.size))
        pairs.push([above, line])
    }
  }
  const sample = pairs.length > 0 ? pairs.map(([above]) => above) : chains.map((chain) => chain[0]!)
  const bodySize = heaviest(sample, (line) => line.size, widthOf) ?? 10

  const habits = new Map<number, { pitch: number; indents: boolean }>()
  const habitsOf = (size: number) => {
    // Steps of 2% bound the number of sizes on a page that has thousands.
    const key = Math.round(50 * Math.log(size))
    let found = habits.get(key)
    if (!found) {
      const alike = pairs.filter(([, line]) => sameSize(line.size, Math.exp(key / 50)))
      found = { pitch: usualPitch(alike, size), indents: startsIndented(alike) }
      habits.set(key, found)
    }
    return found
  }
  return { bodySize, pitchOf: (size) => habitsOf(size).pitch, indents: (size) => habitsOf(size).indents }
}

function usualPitch(pairs: [Line, Line][], size: number): number {
  const withinSentences = pairs.filter(([above]) => !endsSentence(above.text))
  const pitch = commonest(
    withinSentences.map(([above, line]) => line.baseline - above.baseline),
    0.05 * size,
  )
  return pitch.count >= 2 ? pitch.value : USUAL_PITCH_EMS * size
}

/** After a line that ends a sentence well short of the margin, is the next one more often indented or flush? */
function startsIndented(pairs: [Line, Line][]): boolean {
  let indented = 0
  let flush = 0
  for (const [above, line] of pairs) {
    if (above.right > line.right - 4 * line.size || !endsSentence(above.text)) continue
    const indent = (line.left - above.left) / line.size
    if (indent > 0.6 && indent < 5) indented++
    else if (Math.abs(indent) < 0.2) flush++
  }
  return indented > 0 && indented >= 0.5 * flush
}
