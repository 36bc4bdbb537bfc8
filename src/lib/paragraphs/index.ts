import type { PDFDocumentProxy } from 'pdfjs-dist'
import { createFinder, type ParagraphFinder } from './finder'
import type { PageSource } from './pageStore'

export type { ParagraphFinder } from './finder'

export function pagesOf(pdf: PDFDocumentProxy): PageSource {
  return {
    pageCount: pdf.numPages,
    async read(number) {
      const page = await pdf.getPage(number)
      return {
        content: await page.getTextContent({ disableNormalization: true }),
        viewport: page.getViewport({ scale: 1 }),
      }
    },
  }
}

export const createParagraphFinder = (pdf: PDFDocumentProxy): ParagraphFinder => createFinder(pagesOf(pdf))
