import { expect, test } from 'vitest'
import { typedPage } from './pageNumber'

test.each(['12', ' 12 ', '012', '１２', '١٢', '۱۲'])('"%s" is page 12', (text) => {
  expect(typedPage(text, 12)).toBe(12)
})

test.each(['', '0', '13', '-1', '1.5', '1e1', 'iv'])('"%s" is no page of 12', (text) => {
  expect(typedPage(text, 12)).toBeNull()
})
