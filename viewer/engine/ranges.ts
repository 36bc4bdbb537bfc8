import type { PdfSource } from '../../src/lib/viewer/pdfEngine'
import type { ByteRange } from '../../src/lib/viewer/protocol'
import type { Host } from '../host'
import { onNextTask } from '../nextTask'
import { PDFDataRangeTransport } from '../pdfjs'
import { isOnDevice } from '../postToHost'

/** On a device every byte is dear, as it crosses in base64. On the desktop every round trip is. */
export const chunkBytes = () => (isOnDevice() ? 16 : 512) * 1024

/** Fetches the parts of a file that pdf.js asks for. Those asked for together travel together. */
export class HostRanges extends PDFDataRangeTransport {
  private wanted: ByteRange[] = []
  private isAborted = false
  readsUnderWay = 0

  constructor(
    private readonly host: Host,
    private readonly source: PdfSource,
    private readonly onFailure: (error: unknown) => void,
  ) {
    super(source.size, null)
  }

  override requestDataRange(begin: number, end: number) {
    if (this.wanted.push({ begin, end }) === 1) onNextTask(() => this.read().catch(this.onFailure))
  }

  override abort() {
    this.isAborted = true
  }

  private async read() {
    const ranges = this.wanted.splice(0)
    this.readsUnderWay++
    try {
      const chunks = await this.host.call('readRanges', { path: this.source.path, ranges })
      if (this.isAborted) return
      ranges.forEach(({ begin, end }, index) => {
        const chunk = chunks[index]
        if (chunk?.length !== end - begin) throw new Error('The file is shorter than it was.')
        this.onDataRange(begin, chunk)
      })
    } finally {
      this.readsUnderWay--
    }
  }
}
