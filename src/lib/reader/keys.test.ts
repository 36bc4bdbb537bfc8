import { expect, test } from 'vitest'
import { commandFor, keyPressOf, type KeyEvent } from './keys'

function commandOn(system: 'apple' | 'other', event: KeyEvent) {
  const press = keyPressOf(event, system === 'apple')
  return press && commandFor(press)
}

test.each([
  ['apple', { key: 'f', metaKey: true }, 'find'],
  ['other', { key: 'f', ctrlKey: true }, 'find'],
  ['apple', { key: 't', metaKey: true }, 'toggleTranslate'],
  ['other', { key: 'T' }, 'toggleTranslate'],
  ['other', { key: 'PageDown' }, 'nextPage'],
  ['apple', { key: 'f', ctrlKey: true }, null],
  ['other', { key: 'f' }, null],
  ['apple', { key: 'ArrowLeft', metaKey: true }, null],
  ['other', { key: 'ArrowLeft', altKey: true }, null],
  ['other', { key: 'ArrowRight', shiftKey: true }, null],
] as const)('on %s, %j means %s', (system, event, command) => {
  expect(commandOn(system, event)).toBe(command)
})
