import { useEffect } from 'react'
import { isAppleBrowser, keyPressOf } from '@/lib/reader/keys'
import type { KeyPress } from '@/lib/viewer/textSurface'
import type { HardwareKeys } from './hardwareKeys'

const SCROLLING_KEYS = ['ArrowUp', 'ArrowDown', 'PageUp', 'PageDown', 'Home', 'End', ' ']

const scrolls = (element: Element) =>
  element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto'

/** A field keeps what is typed, a button its Space, and a long summary or translation the keys that scroll it. */
function belongsTo(focused: EventTarget | null, { key, command }: KeyPress) {
  if (!(focused instanceof Element) || command || key === 'Escape') return false
  if (focused.matches('input, textarea')) return true
  if (focused.matches('button, [role=button]')) return key === ' '
  return SCROLLING_KEYS.includes(key) && scrolls(focused)
}

export function useHardwareKeys({ enabled, onKey }: HardwareKeys) {
  useEffect(() => {
    if (!enabled) return
    function onKeyDown(event: KeyboardEvent) {
      const press = keyPressOf(event, isAppleBrowser(navigator.userAgent))
      if (!press || event.isComposing || belongsTo(event.target, press)) return
      if (onKey(press)) event.preventDefault()
    }
    // On the way down, because react-native-web stops a field's keys from bubbling.
    window.addEventListener('keydown', onKeyDown, { capture: true })
    return () => window.removeEventListener('keydown', onKeyDown, { capture: true })
  }, [enabled, onKey])
}
