import { useSyncExternalStore } from 'react'
import { Appearance } from 'react-native'
import { palettes } from './colors'

function subscribe(onChange: () => void) {
  const subscription = Appearance.addChangeListener(onChange)
  return () => subscription.remove()
}

const currentPalette = () => palettes[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light']

// The web's useColorScheme subscribes anew on every render, and so misses a change that its parent heard first.
export const useColors = () => useSyncExternalStore(subscribe, currentPalette)
