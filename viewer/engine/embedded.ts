import { toByteArray } from 'base64-js'

/** A file that the build put into the page. */
export function embeddedFile(name: string) {
  const base64 = document.getElementById(name)?.textContent
  if (!base64) throw new Error(`The viewer has no file named ${name}`)
  return toByteArray(base64) as Uint8Array<ArrayBuffer>
}

/** How pdf.js gets its character maps, standard fonts and image decoders. */
export class EmbeddedDataFactory {
  async fetch({ filename }: { filename: string }) {
    return embeddedFile(filename)
  }
}
