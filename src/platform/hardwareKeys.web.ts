import { useEffect } from 'react'
import { isAppleBrowser, keyPressOf } from '@/lib/reader/keys'
import type { HardwareKeys } from './hardwareKeys'

export function useHardwareKeys({ enabled, onKey }: HardwareKeys) {
  useEffect(() => {
    if (!enabled) return
    function onKeyDown(event: KeyboardEvent) {
      const press = keyPressOf(event, isAppleBrowser(navigator.userAgent))
      if (!press || event.isComposing) return
      const inField = event.target instanceof Element && event.target.matches('input, textarea')
      const isTyping = inField && !press.command && press.key !== 'Escape'
      if (!isTyping && onKey(press)) event.preventDefault()
    }
    // On the way down, because react-native-web stops a field's keys from bubbling.
    window.addEventListener('keydown', onKeyDown, { capture: true })
    return () => window.removeEventListener('keydown', onKeyDown, { capture: true })
  }, [enabled, onKey])
}
