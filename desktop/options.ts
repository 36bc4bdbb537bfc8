import { parseArgs } from 'node:util'
import { name } from '../package.json'

/** Never change this: the browser files the library under the port. */
const DEFAULT_PORT = 27183

export const USAGE = `Usage: ${name} [options]

Serves Academic Pdf Reader on this computer and opens it in your browser.

Options:
  --port N         Listen on port N (default ${DEFAULT_PORT}). Each port has its own library.
  --no-open        Print the address without opening the browser.
  --arxiv-url URL  Send arXiv requests (/api/query and /pdf/...) to URL instead.
  -v, --version    Print the version.
  -h, --help       Print this help.`

function parsePort(text: string) {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text)
  throw new Error(`--port takes a number from 0 to 65535, not "${text}".`)
}

function parseArxivUrl(text: string) {
  const url = URL.canParse(text) ? new URL(text) : null
  if (url?.protocol === 'http:' || url?.protocol === 'https:') return url.origin + url.pathname
  throw new Error(`--arxiv-url takes an http or https address, not "${text}".`)
}

export function parseOptions(args: string[]) {
  const { values } = parseArgs({
    args,
    options: {
      port: { type: 'string', default: String(DEFAULT_PORT) },
      'no-open': { type: 'boolean', default: false },
      'arxiv-url': { type: 'string' },
      version: { type: 'boolean', short: 'v', default: false },
      help: { type: 'boolean', short: 'h', default: false },
    },
  })
  return {
    port: parsePort(values.port),
    arxivUrl: values['arxiv-url'] === undefined ? undefined : parseArxivUrl(values['arxiv-url']),
    opensBrowser: !values['no-open'],
    showsVersion: values.version,
    showsHelp: values.help,
  }
}
