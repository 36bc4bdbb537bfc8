import type { PdfSource } from '../../src/lib/viewer/pdfEngine'
import type { PDFDocumentProxy } from '../pdfjs'
import { isOnDevice } from '../postToHost'
import type { Documents } from './documents'

/** A further thread takes about as long to start as these many pages take to read. */
const PAGES_WORTH_A_THREAD = 30
const MOST_HELPERS = 2

const textOf = async (pdf: PDFDocumentProxy, page: number) =>
  (await pdf.getPage(page)).getTextContent({ disableNormalization: true })
type PageText = Awaited<ReturnType<typeof textOf>>

/** None on a device, where each copy of the file would cross the bridge and take memory. */
const helpersFor = (pageCount: number) =>
  isOnDevice()
    ? 0
    : Math.min(MOST_HELPERS, navigator.hardwareConcurrency - 2, Math.floor(pageCount / PAGES_WORTH_A_THREAD))

/**
 * Stands in for the document where pdf.js's search reads it, which is once, a page at a time and in order.
 * The first request sets several threads reading ahead.
 */
export function textForSearch(
  pdf: PDFDocumentProxy,
  source: PdfSource,
  documents: Documents,
  signal: AbortSignal,
) {
  const ahead = new Map<number, Promise<PageText>>()
  let unread = 1

  async function readAhead(
    copy: PDFDocumentProxy,
    watch: <Result>(work: Promise<Result>) => Promise<Result>,
  ) {
    while (unread <= pdf.numPages && !signal.aborted) {
      const page = unread++
      const text = watch(textOf(copy, page))
      ahead.set(page, text)
      await text
    }
  }

  async function take(page: number) {
    const text = ahead.get(page)
    ahead.delete(page)
    unread = Math.max(unread, page + 1)
    return text?.catch(() => textOf(pdf, page)) ?? textOf(pdf, page)
  }

  function start() {
    // A reader that fails stops, and `take` reads what is left.
    readAhead(pdf, (work) => work).catch(() => {})
    for (let helper = 0; helper < helpersFor(pdf.numPages); helper++) {
      documents.withCopy(source, (copy) => readAhead(copy.pdf, copy.watch)).catch(() => {})
    }
  }

  return {
    async getPage(page: number) {
      if (page === 1) start()
      return { getTextContent: () => take(page) }
    },
  } as unknown as PDFDocumentProxy
}
