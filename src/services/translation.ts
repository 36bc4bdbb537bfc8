import { createTranslationCache } from '@/lib/translation/cache'
import { createPointing } from '@/lib/translation/pointing'
import { createTranslator } from '@/lib/translation/translator'
import { ensureAiReady } from './aiSetup'
import { records } from './storage'
import { textSurface } from './viewer'

export const translationCache = createTranslationCache(records)

export const translator = createTranslator({
  cache: translationCache,
  ensureReady: () => ensureAiReady({ needsLanguage: true }),
})

export const pointing = createPointing({ surface: textSurface, translator })
