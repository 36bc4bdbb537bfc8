import type { LibraryDocument } from '@/lib/library/document'
import { createSummaries } from '@/lib/summary/summaries'
import { keepAwake } from '@/platform/keepAwake'
import { locks } from '@/platform/locks'
import { presence } from '@/platform/presence'
import { ensureAiReady } from './aiSetup'
import { newId } from './ids'
import { library, sourceOf } from './library'
import { preferences } from './preferences'
import { records } from './storage'
import { pdfEngine } from './viewer'

export const summaries = createSummaries({
  records,
  locks,
  library,
  newId,
  engine: pdfEngine,
  sourceOf,
  presence,
  keepAwake,
})

/** Asks first for whatever is missing: a key, and a target language unless summaries are in English. */
export async function generateSummary(document: LibraryDocument) {
  const inEnglish = () => preferences.state.getState().summaryLanguage === 'english'
  const ready = await ensureAiReady({ needsLanguage: !inEnglish() })
  if (!ready) return
  // The setting is read again, as the reader may have been to Settings meanwhile.
  await summaries.generate({
    document,
    model: ready.model,
    language: inEnglish() ? 'en' : ready.language.tag,
  })
}
