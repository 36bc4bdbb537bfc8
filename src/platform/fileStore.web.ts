import { bytesToHex } from '@noble/hashes/utils.js'
import type { FileStore } from '@/lib/storage/fileStore'
import { blobAt, blobs } from './browser/blobs'

export const fileStore: FileStore = {
  largestFileBytes: 600e6,
  readRange: async (path, begin, end) =>
    new Uint8Array(await (await blobAt(path)).slice(begin, end).arrayBuffer()),
  async sha256(path) {
    const digest = await crypto.subtle.digest('SHA-256', await (await blobAt(path)).arrayBuffer())
    return bytesToHex(new Uint8Array(digest))
  },
  write: (path, bytes) => blobs.set(path, new Blob([bytes.slice()])),
  remove: (path) => blobs.remove([path]),
  list: (folder) => blobs.keys(`${folder}/`),
  async address(path) {
    const uri = URL.createObjectURL(await blobAt(path))
    return { uri, release: () => URL.revokeObjectURL(uri) }
  },
}
