import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { AppState } from 'react-native'

/** Keeps the screen on until the returned function is called. Each holder needs a tag of its own. */
export function keepAwake(tag: string) {
  let changes = Promise.resolve()
  // A system may refuse, as in battery saver. The screen then sleeps as usual, which needs no message.
  const request = (change: (tag: string) => Promise<void>) => {
    changes = changes.then(() => change(tag)).catch(() => {})
  }
  request(activateKeepAwakeAsync)
  // Browsers drop the lock whenever the tab is hidden.
  const returns = AppState.addEventListener('change', (state) => {
    if (state === 'active') request(activateKeepAwakeAsync)
  })
  return () => {
    returns.remove()
    request(deactivateKeepAwake)
  }
}
