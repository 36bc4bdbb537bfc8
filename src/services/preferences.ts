import { createPreferences } from '@/lib/preferences'
import { records } from './storage'

export const preferences = createPreferences(records)
