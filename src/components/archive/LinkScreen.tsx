import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { findInLibrary } from '@/services/archive'
import { openReader } from '@/services/navigation'
import { PaperScreen, useRoutedPaper } from './PaperScreen'

/** Where an incoming link lands. A paper that the library has opens at once, with no request. */
export function LinkScreen() {
  const paper = useRoutedPaper()
  const documentId = paper && findInLibrary(paper.archiveId)?.id
  useFocusEffect(
    useCallback(() => {
      if (documentId) openReader(documentId)
    }, [documentId]),
  )
  return documentId ? null : <PaperScreen />
}
