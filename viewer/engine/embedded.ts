import { toByteArray } from 'base64-js'
import { VerbosityLevel } from '../pdfjs'

/** A file that the build put into the page. */
export function embeddedFile(name: string) {
  const base64 = document.getElementById(name)?.textContent
  if (!base64) throw new Error(`The viewer has no file named ${name}`)
  return toByteArray(base64) as Uint8Array<ArrayBuffer>
}

/** How pdf.js gets its character maps, standard fonts and image decoders. */
class EmbeddedDataFactory {
  async fetch({ filename }: { filename: string }) {
    return embeddedFile(filename)
  }
}

export const OFFLINE_OPTIONS = {
  BinaryDataFactory: EmbeddedDataFactory,
  useWorkerFetch: false,
  useSystemFonts: false,
  verbosity: VerbosityLevel.ERRORS,
}
