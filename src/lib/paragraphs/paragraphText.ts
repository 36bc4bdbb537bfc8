import { keepsHyphen, type Vocabulary } from './hyphens'
import type { Block, Line } from './model'
import { UNSPACED_SCRIPT } from './wording'

export const linesOf = ({ displayBefore, lines, displayAfter }: Block): Line[] =>
  displayBefore || displayAfter
    ? [...(displayBefore?.lines ?? []), ...lines, ...(displayAfter?.lines ?? [])]
    : lines

const UNSPACED_GAP = new RegExp(`(?<=${UNSPACED_SCRIPT.source}) (?=${UNSPACED_SCRIPT.source})`, 'gu')
const LIGATURES_AND_PRESENTATION_FORMS = /[\uFB00-\uFDFF\uFE70-\uFEFC]+/g

/** Joins lines into running text. */
export function joinLines(lines: Line[], vocabulary: () => Vocabulary[]): string {
  let text = ''
  lines.forEach((line, index) => {
    const next = lines[index + 1]
    text += next ? withLineEnd(line.text, next.text, vocabulary) : line.text
  })
  return text
    .replace(LIGATURES_AND_PRESENTATION_FORMS, (forms) => forms.normalize('NFKC'))
    .replaceAll('\u00AD', '')
    .replace(UNSPACED_GAP, '')
    .normalize('NFC')
}

function withLineEnd(text: string, next: string, vocabulary: () => Vocabulary[]): string {
  const end = text.slice(-2)
  if (end.endsWith('\u00AD')) return text
  if (/\S[-\u2010]$/.test(end)) {
    // "pre- and post-test"
    if (/^(?:and|or|to|und|oder)\s/.test(next) && keepsHyphen(text.slice(0, -1), '', [])) return `${text} `
    return keepsHyphen(text.slice(0, -1), next, vocabulary()) ? text : text.slice(0, -1)
  }
  if (/\S[–—/]$/.test(end) || UNSPACED_SCRIPT.test(end.slice(-1) + next[0])) return text
  return `${text} `
}
