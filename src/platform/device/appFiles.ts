import { File, Paths } from 'expo-file-system'

export const fileAt = (path: string) => new File(Paths.document, path)

export function newFileAt(path: string) {
  const file = fileAt(path)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}
