import { PdfError, type PdfEngine } from '@/lib/viewer/pdfEngine'

const unavailable = () => Promise.reject(new PdfError('engineUnavailable', 'The viewer has not started'))

export const pdfEngine: PdfEngine = {
  inspect: unavailable,
  drawCover: unavailable,
  outline: unavailable,
  extractText: unavailable,
  forget() {},
}
