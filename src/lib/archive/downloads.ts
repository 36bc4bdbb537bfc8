import { createStore } from 'zustand/vanilla'
import type { LibraryDocument } from '../library/document'
import type { ArchiveDetails } from '../library/importer'
import type { IncomingFile } from '../storage/fileStore'
import { PdfError } from '../viewer/pdfEngine'
import { megabytes } from '../wording'
import type { ArchiveClient } from './client'
import type { ArxivConnection, Progress } from './connection'
import { ArchiveError, failureOf, type Failure } from './errors'
import type { ArchiveEntry } from './feed'
import { formatIdentifier, type Identifier } from './identifier'
import { paperQuery } from './query'
import type { RequestQueue } from './requestQueue'

/** A download that is done or cancelled is no longer listed. */
export type Download =
  | { state: 'queued' | 'importing' }
  | ({ state: 'downloading' } & Progress)
  /** `tried` is `chosen` in the version that it turned out to have, or in one that was asked for instead. */
  | { state: 'failed'; chosen: Identifier; tried: Identifier; failure: Failure }

/** A failure does not concern the paper's other versions: a corrected typo must not retry the typo. */
export const concerns = (download: Download, { version }: Identifier) =>
  download.state !== 'failed' || [download.chosen.version, download.tried.version].includes(version)

interface DownloadParts {
  client: ArchiveClient
  queue: RequestQueue
  connection: Pick<ArxivConnection, 'downloadPdf'>
  largestFileBytes: number
  findInLibrary(archiveId: string): LibraryDocument | undefined
  importFile(file: IncomingFile, details: ArchiveDetails): Promise<LibraryDocument | null>
}

export function createDownloads(parts: DownloadParts) {
  const { client, queue, connection, largestFileBytes, findInLibrary } = parts
  const state = createStore(() => ({ byArchiveId: new Map() as ReadonlyMap<string, Download> }))
  const running = new Map<string, AbortController>()

  function publish(archiveId: string, download: Download | null) {
    const byArchiveId = new Map(state.getState().byArchiveId)
    if (download) byArchiveId.set(archiveId, download)
    else byArchiveId.delete(archiveId)
    state.setState({ byArchiveId })
  }

  async function lookUp(paper: Identifier, signal: AbortSignal) {
    const [entry] = (await client.page({ query: paperQuery(paper), start: 0, signal })).entries
    if (!entry) throw new ArchiveError('unknownPaper')
    return entry
  }

  function fetchPdf(entry: ArchiveEntry, stop: AbortController) {
    function report(progress: Progress) {
      if (Math.max(progress.bytes, progress.total ?? 0) > largestFileBytes) {
        stop.abort(new ArchiveError('tooLarge', `The limit is ${megabytes(largestFileBytes)}.`))
      }
      if (!stop.signal.aborted) publish(entry.archiveId, { state: 'downloading', ...progress })
    }
    return queue.add({
      signal: stop.signal,
      send(signal, heard) {
        report({ bytes: 0, total: null })
        return connection.downloadPdf(formatIdentifier(entry), signal, (progress) => {
          heard()
          report(progress)
        })
      },
    })
  }

  async function addToLibrary(file: IncomingFile, { title, authors, archiveId, version }: ArchiveEntry) {
    // Another tab may have been quicker.
    const existing = findInLibrary(archiveId)
    if (existing) return file.discard().then(() => existing)
    publish(archiveId, { state: 'importing' })
    return parts.importFile(file, { title, authors, archiveId, version }).catch((error: unknown) => {
      throw error instanceof PdfError && error.failure === 'unreadable' ? new ArchiveError('notPdf') : error
    })
  }

  return {
    state,
    /**
     * Resolves with the document to open, which may be another version that the library already has. Null when
     * the reader cancelled or the paper is already on its way. A failure rejects, and stays listed for a retry.
     */
    async start(chosen: Identifier, version = chosen.version): Promise<LibraryDocument | null> {
      const { archiveId } = chosen
      const existing = findInLibrary(archiveId)
      if (existing || running.has(archiveId)) return existing ?? null

      const stop = new AbortController()
      running.set(archiveId, stop)
      publish(archiveId, { state: 'queued' })
      let entry: ArchiveEntry | undefined
      try {
        entry = await lookUp({ archiveId, version }, stop.signal)
        const document = await addToLibrary(await fetchPdf(entry, stop), entry)
        publish(archiveId, null)
        return document
      } catch (error) {
        const wasCancelled = stop.signal.aborted && !(error instanceof ArchiveError)
        const tried = { archiveId, version: entry?.version ?? version }
        publish(
          archiveId,
          wasCancelled ? null : { state: 'failed', chosen, tried, failure: failureOf(error) },
        )
        if (wasCancelled) return null
        throw error
      } finally {
        running.delete(archiveId)
      }
    },
    cancel: (archiveId: string) => running.get(archiveId)?.abort(),
  }
}
