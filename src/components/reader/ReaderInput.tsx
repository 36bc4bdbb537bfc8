import { useReaderInput } from '@/hooks/useReaderInput'
import type { Visit } from '@/lib/reader/visit'

/** Listens only while a document is open. */
export function ReaderInput({ visit, focused }: { visit: Visit; focused: boolean }) {
  useReaderInput(visit, focused)
  return null
}
