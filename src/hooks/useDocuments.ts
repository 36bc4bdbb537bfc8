import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { library } from '@/services/library'

/** Follows the library only while the screen shows, so that saving a reading position redraws nothing hidden. */
export function useDocuments() {
  const [documents, setDocuments] = useState(library.state.getState().documents)
  useFocusEffect(
    useCallback(() => {
      setDocuments(library.state.getState().documents)
      return library.state.subscribe((state) => setDocuments(state.documents))
    }, []),
  )
  return documents
}
