import { pdfPath, type LibraryDocument } from './document'

export function sampleDocument(changes: Partial<LibraryDocument> = {}): LibraryDocument {
  const id = changes.id ?? 'sample'
  return {
    id,
    title: 'A Sample Paper',
    authors: ['First Author'],
    source: 'imported',
    archiveId: null,
    version: null,
    fileUri: pdfPath(id),
    fileSize: 1_000,
    sha256: id,
    needsPassword: false,
    pageCount: 12,
    lastPage: 1,
    lastView: {},
    bookmarked: false,
    bookmarkedAt: null,
    addedAt: '2027-01-01T00:00:00.000Z',
    lastOpenedAt: null,
    ...changes,
  }
}
