import { useEffect, useState } from 'react'
import { coverPath } from '@/lib/library/document'
import { fileStore } from '@/platform/fileStore'

/** Null while it loads, and for a document that has no cover. */
export function useCoverUri(documentId: string) {
  const [uri, setUri] = useState<string | null>(null)
  useEffect(() => {
    const address = fileStore.address(coverPath(documentId)).catch(() => null)
    void address.then((found) => setUri(found?.uri ?? null))
    return () => void address.then((found) => found?.release())
  }, [documentId])
  return uri
}
