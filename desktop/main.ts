#!/usr/bin/env node
import { fileURLToPath } from 'node:url'
import open from 'open'
import { version } from '../package.json'
import { startLauncher } from './launcher'
import { parseOptions, USAGE } from './options'

async function main() {
  const { port, arxivUrl, opensBrowser, showsHelp, showsVersion } = parseOptions(process.argv.slice(2))
  if (showsHelp) return console.log(USAGE)
  if (showsVersion) return console.log(version)

  // This file runs as build/launcher.mjs, beside the web app.
  const webRoot = fileURLToPath(new URL('web', import.meta.url))
  const { url } = await startLauncher({ port, arxivUrl, webRoot })
  console.log(`Academic Pdf Reader is running at ${url}\nPress Ctrl-C to stop it.`)
  if (opensBrowser)
    await open(url).catch(() => console.error('No browser could be opened. Open the address above.'))
}

main().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
