const waiting: (() => void)[] = []
const { port1, port2 } = new MessageChannel()
port1.onmessage = () => waiting.shift()?.()

/** Unlike timers and animation frames, messages are not held back while the page is hidden. */
export function onNextTask(callback: () => void) {
  waiting.push(callback)
  port2.postMessage(null)
}
