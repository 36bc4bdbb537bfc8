import type { Line } from './model'

/** How a few pages spell their words away from line ends. */
export interface Vocabulary {
  /** In lower case. A compound is listed as each pair of its parts, and as "first-" and "-last". */
  words: Set<string>
}

const WORD = /[\p{L}\p{M}]+(?:-[\p{L}\p{M}]+)*/gu

export function readVocabulary(lines: Line[]): Vocabulary {
  const words = new Set<string>()
  const text = lines.map((line) => line.text).join('\n')
  for (const word of text.toLowerCase().match(WORD) ?? []) words.add(word)
  return { words }
}

export function keepsHyphen(before: string, after: string, pages: Vocabulary[]): boolean {
  const head = /[\p{L}\p{M}]*$/u.exec(before.slice(-40))![0]
  const tail = /^[\p{L}\p{M}]*/u.exec(after)![0]
  const seen = (word: string) => pages.some((page) => page.words.has(word.toLowerCase()))
  if (head.length < 2 || tail.length < 2 || seen(`${head}-${tail}`)) return true
  return /^\p{Lu}/u.test(tail) && /\p{Ll}/u.test(head + tail)
}
