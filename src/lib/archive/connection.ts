import type { IncomingFile } from '../storage/fileStore'

export interface Progress {
  bytes: number
  /** Null when arXiv sends no Content-Length, which is usual. */
  total: number | null
}

/** How this platform reaches arXiv. */
export interface ArxivConnection {
  query(parameters: string, signal: AbortSignal): Promise<Response>
  /** `paper` is an identifier with its version. A failure or an abort leaves no file. */
  downloadPdf(
    paper: string,
    signal: AbortSignal,
    onProgress: (progress: Progress) => void,
  ): Promise<IncomingFile>
  /** Removes what a download left when the app died. */
  removeLeftovers(): Promise<void>
}
