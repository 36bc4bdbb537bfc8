import type { IncomingFile } from '@/lib/storage/fileStore'
import { blobs } from './blobs'

export const incomingBlob = (blob: Blob, name: string): IncomingFile => ({
  name,
  size: blob.size,
  copyTo(path) {
    // Otherwise a browser that runs short of space may clear the library. Some browsers ask the reader.
    void navigator.storage.persist()
    return blobs.set(path, blob)
  },
  discard: async () => {},
})
