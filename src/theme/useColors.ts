import { useColorScheme } from 'react-native'
import { palettes } from './colors'

export const useColors = () => palettes[useColorScheme() === 'dark' ? 'dark' : 'light']
