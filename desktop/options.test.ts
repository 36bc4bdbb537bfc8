import { expect, it } from 'vitest'
import { parseOptions } from './options'

it('keeps the port that existing libraries are filed under', () => {
  expect(parseOptions([])).toMatchObject({ port: 27183, opensBrowser: true, arxivUrl: undefined })
})

it('reads every option', () => {
  expect(
    parseOptions(['--port=8080', '--no-open', '--arxiv-url', 'http://127.0.0.1:9000/mirror']),
  ).toMatchObject({
    port: 8080,
    opensBrowser: false,
    arxivUrl: 'http://127.0.0.1:9000/mirror',
  })
})

it.each([
  ['--port=eighty'],
  ['--port=65536'],
  ['--port='],
  ['--port=-1'],
  ['--arxiv-url=localhost:9000'],
  ['--prot=1'],
])('names the option when it refuses %s', (argument) =>
  expect(() => parseOptions([argument])).toThrow(argument.split('=')[0]),
)
