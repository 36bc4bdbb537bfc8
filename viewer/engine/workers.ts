import { PDFWorker, VerbosityLevel } from '../pdfjs'
import { embeddedFile } from './embedded'
import { warmUp } from './warmUp'

const MOST_IDLE = 2

export interface PooledWorker {
  thread: Worker
  pdfWorker: PDFWorker
}

/** Each open document has a thread to itself, so one that is slow or stuck holds up no other. */
export function createWorkerPool() {
  const script = URL.createObjectURL(new Blob([embeddedFile('worker')], { type: 'text/javascript' }))

  function start(): PooledWorker {
    const thread = new Worker(script)
    return { thread, pdfWorker: PDFWorker.create({ port: thread, verbosity: VerbosityLevel.ERRORS }) }
  }

  function end({ thread, pdfWorker }: PooledWorker) {
    pdfWorker.destroy()
    thread.terminate()
  }

  const idle = [start()]
  warmUp(idle[0]!.pdfWorker).catch(() => {})

  return {
    end,
    /** The one used last, whose code is the best compiled. */
    take: () => idle.pop() ?? start(),
    giveBack(worker: PooledWorker) {
      if (idle.push(worker) > MOST_IDLE) end(idle.shift()!)
    },
  }
}
export type WorkerPool = ReturnType<typeof createWorkerPool>
