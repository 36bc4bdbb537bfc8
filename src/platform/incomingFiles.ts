import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing'
import type { IncomingFile, IncomingFiles } from '@/lib/storage/fileStore'
import { incomingUri } from './device/incomingUri'
import { fileStore } from './fileStore'

const STAGING_FOLDER = 'incoming'
const PICKER_FOLDER = 'DocumentPicker'
const isFileLink = (link: string) => /^(file|content):/.test(link)
// The share sheet opens the app with this address and hands the files over separately.
const isShareLink = (link: string) => /^[\w.+-]+:\/\/expo-sharing\b/.test(link)

let stagedCount = 0

/** Takes a copy at once, as the sender's may go away. Copying into a folder also reveals a content: file's name. */
async function stage(uri: string): Promise<IncomingFile> {
  const original = incomingUri(uri)
  if (original.size > fileStore.largestFileBytes) return original
  const folder = new Directory(Paths.cache, STAGING_FOLDER, String(++stagedCount))
  folder.create({ intermediates: true, overwrite: true })
  await new File(uri).copy(folder)
  await original.discard()
  return incomingUri(folder.list()[0]!.uri)
}

export const incomingFiles: IncomingFiles = {
  async pick() {
    const { assets } = await getDocumentAsync({ type: 'application/pdf' })
    return (assets ?? []).map(({ uri, name }) => incomingUri(uri, name))
  },
  bringsFiles: (link) => isFileLink(link) || isShareLink(link),
  async broughtBy(link) {
    if (isFileLink(link)) return [await stage(link)]
    try {
      // The resolving variant of this call would fetch any web address that was shared.
      const uris = getSharedPayloads().map(({ value }) => value)
      return await Promise.all(uris.filter(isFileLink).map(stage))
    } finally {
      clearSharedPayloads()
    }
  },
  onDrop() {},
  removeLeftovers() {
    for (const name of [STAGING_FOLDER, PICKER_FOLDER]) {
      const folder = new Directory(Paths.cache, name)
      if (folder.exists) folder.delete()
    }
  },
}
