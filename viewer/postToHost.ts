declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void }
  }
}

export const isOnDevice = () => window.ReactNativeWebView !== undefined

export function postToHost(message: unknown, asText: (message: unknown) => string) {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(asText(message))
  else window.parent.postMessage(message, '*')
}
