import { commandFor, isAppleBrowser, keyPressOf } from '../../src/lib/reader/keys'
import type { KeyPress, ScrollStep } from '../../src/lib/viewer/textSurface'
import type { Emit } from './emit'

function scrollStepOf({ key, shift }: KeyPress): ScrollStep | null {
  if (key === ' ') return shift ? 'screenUp' : 'screenDown'
  // With Shift, the arrows extend a selection.
  if (shift) return null
  if (key === 'ArrowUp') return 'lineUp'
  return key === 'ArrowDown' ? 'lineDown' : null
}

/** Leaves scrolling to the browser, and hands the Reader's keys to the app. */
export function listenForKeys(
  scroller: HTMLElement,
  { emit, turnAtEdge }: { emit: Emit; turnAtEdge(step: ScrollStep): boolean },
  signal: AbortSignal,
) {
  function onKeyDown(event: KeyboardEvent) {
    const press = keyPressOf(event, isAppleBrowser(navigator.userAgent))
    if (!press) return
    const step = scrollStepOf(press)
    if (step) {
      // Focus falls to the body when the page that had it is let go.
      if (document.activeElement === document.body) scroller.focus({ preventScroll: true })
      if (turnAtEdge(step)) event.preventDefault()
    } else if (commandFor(press)) {
      event.preventDefault()
      emit('keyPressed', press)
    }
  }
  window.addEventListener('keydown', onKeyDown, { signal })
}
