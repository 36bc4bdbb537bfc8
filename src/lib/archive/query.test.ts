import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { paperQuery, recentQuery, searchQuery } from './query'

const SEED = { seed: 7, numRuns: 500 }
const parametersOf = (query: string | null) => Object.fromEntries(new URLSearchParams(query ?? ''))
const expressionFor = (typed: string) => parametersOf(searchQuery(typed)).search_query

test.each([
  ['Large Language  Models', 'all:large AND all:language AND all:models'],
  ['the theory of everything', 'all:theory AND all:everything'],
  ['"state of the art" parsing', 'all:"state of the art" AND all:parsing'],
  ['“dark matter” halo', 'all:"dark matter" AND all:halo'],
  ['"dark matter', 'all:dark AND all:matter'],
  ['cats OR dogs ANDNOT', 'all:cats AND all:dogs AND all:andnot'],
  ['ti:(graph* $x$)?', 'all:ti AND all:graph AND all:x'],
  ['GPT-3.5, C++ & -minus', 'all:gpt-3.5 AND all:c++ AND all:minus'],
  ['Alzheimer’s Schro\u0308dinger 量子', "all:alzheimer's AND all:schrödinger AND all:量子"],
  ['abc/12', 'all:abc/12'],
])('%s', (typed, expression) => expect(expressionFor(typed)).toBe(expression))

test.each(['', '  ', 'the of', 'AND', '()*?', '""'])('"%s" gives no query', (typed) =>
  expect(searchQuery(typed)).toBeNull(),
)

test('typed text never becomes syntax or another parameter', async () => {
  const syntax = [...' "“()[]*?:\\$&=#%+-/\ud800', ' AND ', ' OR ', ' ANDNOT ', 'ＯＲ', '（', 'cat:', 'word']
  const typed = fc.string({ unit: fc.oneof(fc.constantFrom(...syntax), fc.string({ unit: 'binary' })) })
  const word = '[\\p{L}\\p{N}][^\\s"()[\\]*?:\\\\$A-Z]*'
  const term = `all:(${word}|"${word}( ${word})+")`
  await fc.assert(
    fc.property(typed, (text) => {
      expect(parametersOf(searchQuery(`${text} anchor`))).toEqual({
        search_query: expect.stringMatching(new RegExp(`^${term}( AND ${term})*$`, 'u')),
        sortBy: 'relevance',
        sortOrder: 'descending',
      })
    }),
    SEED,
  )
})

test('every word is required, whatever parts them', async () => {
  const words = fc.uniqueArray(fc.stringMatching(/^[a-z]{6,10}$/), { minLength: 1 })
  await fc.assert(
    fc.property(words, fc.constantFrom(' ', ', ', ' OR ', ') (', '\n', ': '), (typed, separator) => {
      expect(expressionFor(typed.join(separator))?.split(' AND ')).toEqual(typed.map((one) => `all:${one}`))
    }),
    SEED,
  )
})

test('a category is listed newest first, and a paper is asked for by its version', () => {
  expect(parametersOf(recentQuery('cs.CL'))).toEqual({
    search_query: 'cat:cs.CL',
    sortBy: 'submittedDate',
    sortOrder: 'descending',
  })
  expect(paperQuery({ archiveId: 'hep-th/9711200', version: 'v2' })).toBe('id_list=hep-th%2F9711200v2')
})
