import { useFocusEffect, useLocalSearchParams } from 'expo-router'
import { useCallback, useEffect } from 'react'
import { reader } from '@/services/reader'

/** The route only says which document is open. ReaderLayer, above the navigator, draws it. */
export function ReaderScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()

  useFocusEffect(
    useCallback(() => {
      reader.open(id)
      return () => reader.blur(id)
    }, [id]),
  )
  useEffect(() => () => reader.close(id), [id])

  return null
}
