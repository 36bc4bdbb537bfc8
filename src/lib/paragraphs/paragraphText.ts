import { keepsHyphen } from './hyphens'
import type { Block, Line } from './model'
import { isEnglishWord, lastWord, type PageSpelling } from './vocabulary'
import { UNSPACED_SCRIPT } from './wording'

export const linesOf = ({ displayBefore, lines, displayAfter }: Block): Line[] =>
  displayBefore || displayAfter
    ? [...(displayBefore?.lines ?? []), ...lines, ...(displayAfter?.lines ?? [])]
    : lines

const UNSPACED_GAP = new RegExp(`(?<=${UNSPACED_SCRIPT.source}) (?=${UNSPACED_SCRIPT.source})`, 'gu')

/** Joins lines into running text. */
export function joinLines(lines: Line[], spelling: () => PageSpelling[]): string {
  let text = ''
  lines.forEach((line, index) => {
    const next = lines[index + 1]
    text += next ? withLineEnd(line.text, next.text, spelling) : line.text
  })
  return text.replaceAll('\u00AD', '').replace(UNSPACED_GAP, '').normalize('NFC')
}

function withLineEnd(text: string, next: string, spelling: () => PageSpelling[]): string {
  const end = text.slice(-2)
  if (/\S[-\u2010\u00AD]$/.test(end)) {
    const stem = text.slice(0, -1)
    if (isSuspended(stem, next)) return `${stem}- `
    return keepsHyphen(stem, next, spelling()) ? `${stem}-` : stem
  }
  if (/\S[–—/]$/.test(end) || UNSPACED_SCRIPT.test(end.slice(-1) + next[0]) || endsInsideAddress(text, next))
    return text
  return `${text} `
}

/** "pre-" before "and post-test" waits for the second half of another word. */
function isSuspended(stem: string, next: string): boolean {
  const conjunction = /^(and|or|to|und|oder)\s/.exec(next)?.[1]
  if (!conjunction || isEnglishWord(lastWord(stem).toLowerCase() + conjunction)) return false
  return conjunction.length > 2 || /^\w+\s\S+-/.test(next)
}

/** Web addresses are broken after a dot or a colon, without a hyphen. */
function endsInsideAddress(text: string, next: string): boolean {
  const word = text.slice(text.lastIndexOf(' ') + 1)
  return /^\W?(?:https?:|www\.)/.test(word) && /[.:_=?&]$/.test(word) && /^[\p{Ll}\d/]\S*[./]/u.test(next)
}
