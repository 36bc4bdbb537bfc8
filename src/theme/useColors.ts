import { useSyncExternalStore } from 'react'
import { Appearance } from 'react-native'
import { palettes } from './colors'

function subscribe(onChange: () => void) {
  const subscription = Appearance.addChangeListener(onChange)
  return () => subscription.remove()
}

const currentScheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light')

// The web's useColorScheme subscribes anew on every render, and so misses a change that its parent heard first.
export const useScheme = () => useSyncExternalStore(subscribe, currentScheme)

export const useColors = () => palettes[useScheme()]
