import type { DocumentText } from '../pdf/documentText'
import type { ReadingPosition } from './textSurface'

/** A stored PDF: its path in the file store, and what is needed to open it. */
export interface PdfSource {
  path: string
  size: number
  password?: string
}

export type PdfFailure = 'passwordNeeded' | 'passwordWrong' | 'unreadable' | 'engineUnavailable'

export class PdfError extends Error {
  constructor(
    readonly failure: PdfFailure,
    message: string,
  ) {
    super(message)
  }
}

export interface PdfFacts {
  pageCount: number
  /** As the metadata has them, leftovers included. */
  title: string | null
  authors: string[]
}

export interface OutlineEntry {
  title: string
  /** Null for an entry that leads nowhere in the document. */
  position: ReadingPosition | null
  children: OutlineEntry[]
}

/** Work on a PDF that needs no screen. Calls wait for the viewer to start, and reject with a PdfError. */
export interface PdfEngine {
  inspect(source: PdfSource): Promise<PdfFacts>
  /** The first page as a JPEG about 400 pixels wide. */
  drawCover(source: PdfSource): Promise<Uint8Array>
  outline(source: PdfSource): Promise<OutlineEntry[]>
  extractText(
    source: PdfSource,
    options: { signal: AbortSignal; onProgress?: (pagesDone: number, pageCount: number) => void },
  ): Promise<DocumentText>
  /** Lets go of a file that is about to be removed. */
  forget(path: string): void
}
