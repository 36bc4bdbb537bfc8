import { openDatabase } from './database'

export const blobs = openDatabase<Blob>('files')

export async function blobAt(path: string) {
  const blob = await blobs.get(path)
  if (!blob) throw new Error("This document's file is missing from the browser's storage.")
  return blob
}
