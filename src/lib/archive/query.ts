import { formatIdentifier, type Identifier } from './identifier'

/** The parameters of an API request, percent-encoded, without those that choose the page. */
export type Query = string

// arXiv leaves these out of its index, so requiring one would find nothing.
const STOP_WORDS = new Set(
  `a an and are as at be but by for if in into is it no not of on or such
   that the their then there these they this to was will with`.split(/\s+/),
)

/** Only letters, digits and the punctuation of names like GPT-3.5 or C++ get through. None of it is syntax. */
const wordsIn = (text: string) => text.match(/[\p{L}\p{N}](?:[-./'_]?[\p{L}\p{N}\p{M}])*[+#]*/gu) ?? []

function termsIn(typed: string) {
  // Tablet keyboards type curly quotes.
  const pieces = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/’/g, "'")
    .split(/["“”„«»]/)
  return pieces.flatMap((piece, index) => {
    const words = wordsIn(piece)
    const isQuoted = index % 2 === 1 && index < pieces.length - 1
    return isQuoted && words.length > 1
      ? [`"${words.join(' ')}"`]
      : words.filter((word) => !STOP_WORDS.has(word))
  })
}

const sortedBy = (order: string, expression: string): Query =>
  `search_query=${encodeURIComponent(expression)}&sortBy=${order}&sortOrder=descending`

/** Papers with every word and quoted phrase: left to itself, arXiv joins words with OR. Null without any. */
export function searchQuery(typed: string): Query | null {
  const terms = [...new Set(termsIn(typed))].map((term) => `all:${term}`)
  return terms.length > 0 ? sortedBy('relevance', terms.join(' AND ')) : null
}

export const recentQuery = (category: string) => sortedBy('submittedDate', `cat:${category}`)

export const paperQuery = (identifier: Identifier): Query =>
  `id_list=${encodeURIComponent(formatIdentifier(identifier))}`
