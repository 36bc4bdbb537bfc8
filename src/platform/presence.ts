import { AppState } from 'react-native'
import { createStore } from 'zustand/vanilla'

/** Away while the app is in the background, where the system may suspend it. */
export const presence = createStore(() => ({ away: AppState.currentState === 'background' }))

// iOS passes through "inactive" in both directions, and for brief interruptions that suspend nothing.
AppState.addEventListener('change', (state) => {
  if (state !== 'inactive') presence.setState({ away: state === 'background' })
})
