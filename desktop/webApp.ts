import { existsSync } from 'node:fs'
import type { RequestListener } from 'node:http'
import { join } from 'node:path'
import sirv from 'sirv'
import { replyWithText } from './reply'

const PAGE_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  // react-native-web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "font-src 'self'",
  "frame-src 'self'",
  // An Azure endpoint can be any https host.
  "connect-src 'self' blob: https: http://127.0.0.1:* http://localhost:*",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ')

/** The viewer names its own scripts in a policy that it carries, since devices load it with no server. */
const VIEWER_POLICY = "frame-ancestors 'self'"

/** Metro puts a hash of the content in the name of every file in these folders. */
const HASHED_FILE = /^\/(_expo\/static|assets)\//

/** Serves the exported web app. Every path that is not one of its files is a screen, and gets the page. */
export function serveWebApp(webRoot: string): RequestListener {
  if (!existsSync(join(webRoot, 'index.html'))) {
    throw new Error(`The built app is missing from ${webRoot}. Run "npm start" to build it.`)
  }

  const serveFile = sirv(webRoot, {
    // Looks files up on each request, so that a rebuild does not break a running launcher.
    dev: true,
    setHeaders(response, path) {
      const isHashed = HASHED_FILE.test(path)
      const isViewer = isHashed && path.endsWith('.html')
      response.setHeader('Cache-Control', isHashed ? 'max-age=31536000, immutable' : 'no-cache')
      response.setHeader('Content-Security-Policy', isViewer ? VIEWER_POLICY : PAGE_POLICY)
    },
  })

  return (request, response) => {
    const notFound = () => replyWithText(response, 404, 'Not found.')
    // The app asks for no ranges, and sirv throws on a backward one.
    delete request.headers.range
    serveFile(request, response, () => {
      if (HASHED_FILE.test(request.url ?? '')) return notFound()
      request.url = '/'
      serveFile(request, response, notFound)
    })
  }
}
