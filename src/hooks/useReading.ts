import { createStore, useStore } from 'zustand'
import type { LibraryDocument } from '@/lib/library/document'
import type { StageState } from '@/lib/reader/stage'
import type { Visit } from '@/lib/reader/visit'
import { library } from '@/services/library'
import { reader } from '@/services/reader'

export interface Reading {
  visit: Visit
  document: LibraryDocument
}

/** What is open in the Reader, if anything. */
export function useReading(): Reading | null {
  const visit = useStore(reader.state, (state) => state.visit)
  const document = useStore(library.state, ({ documents }) => visit && documents.get(visit.documentId))
  return visit && document ? { visit, document } : null
}

const NO_STAGE = createStore(() => null)

export function useStage(visit: Visit | undefined): StageState | null {
  return useStore(visit?.stage ?? NO_STAGE)
}
