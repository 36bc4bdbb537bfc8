import { keepsHyphen, lostItsHyphen } from './hyphens'
import type { Block, Line, Margins } from './model'
import { isEnglishWord, lastWord, type PageSpelling } from './vocabulary'
import { UNSPACED_SCRIPT } from './wording'

export const linesOf = ({ displayBefore, lines, displayAfter }: Block): Line[] =>
  displayBefore || displayAfter
    ? [...(displayBefore?.lines ?? []), ...lines, ...(displayAfter?.lines ?? [])]
    : lines

/** The running text of a paragraph's blocks. `spelling` is called only if a hyphen needs it. */
export function paragraphText(blocks: Block[], spelling: () => PageSpelling[]): string {
  let text = ''
  let previous: [Line, Margins] | undefined
  for (const block of blocks) {
    for (const line of linesOf(block)) {
      if (previous) text += withLineEnd(...previous, line.text, spelling)
      previous = [line, block.margins]
    }
  }
  return (text + previous![0].text).normalize('NFC')
}

function withLineEnd(line: Line, margins: Margins, next: string, spelling: () => PageSpelling[]): string {
  const { text } = line
  const end = text.slice(-2)
  if (/\S[-\u2010]$/.test(end)) {
    const stem = text.slice(0, -1)
    if (isSuspended(stem, next)) return `${stem}- `
    return keepsHyphen(stem, next, spelling) ? `${stem}-` : stem
  }
  const room = (margins.right - line.right) / line.size
  const joined =
    /\S[–—/]$/.test(end) ||
    UNSPACED_SCRIPT.test(end.slice(-1) + next[0]) ||
    endsInsideAddress(text, next) ||
    lostItsHyphen(text, next, margins.justified && room > 0.15 && room < 0.5, spelling)
  return joined ? text : `${text} `
}

/** "pre-" before "and post-test" waits for the second half of another word. */
function isSuspended(stem: string, next: string): boolean {
  const conjunction = /^(and|or|to|und|oder)\s/.exec(next)?.[1]
  if (!conjunction || isEnglishWord(lastWord(stem).toLowerCase() + conjunction)) return false
  return conjunction.length > 2 || /^\w+\s\S+-/.test(next)
}

/** Web addresses are broken after a dot or a colon, without a hyphen. */
function endsInsideAddress(text: string, next: string): boolean {
  if (!'.:_=?&'.includes(text[text.length - 1]!)) return false
  return (
    /^\W?(?:https?:|www\.)/.test(text.slice(text.lastIndexOf(' ') + 1)) && /^[\p{Ll}\d/]\S*[./]/u.test(next)
  )
}
