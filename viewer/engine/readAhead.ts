import type { PDFDocumentProxy } from '../pdfjs'

const PAGES_AHEAD = 8

/**
 * Stands in for the document in pdf.js's search, which reads the pages once and in order. Asking for several at
 * a time keeps the thread busy while one of them waits for its bytes.
 */
export function readingAhead(pdf: PDFDocumentProxy) {
  const texts = new Map<number, Promise<unknown>>()
  let unread = 1

  function textOf(page: number, options: object) {
    for (; unread <= Math.min(page + PAGES_AHEAD, pdf.numPages); unread++) {
      const text = pdf.getPage(unread).then((loaded) => loaded.getTextContent(options))
      // The search meets a failure when it gets to that page.
      text.catch(() => {})
      texts.set(unread, text)
    }
    const text = texts.get(page)
    texts.delete(page)
    return text
  }

  const getPage = async (page: number) => ({ getTextContent: (options: object) => textOf(page, options) })
  return { getPage } as unknown as PDFDocumentProxy
}
