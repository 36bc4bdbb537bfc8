// @ts-check
// The one script that must run on an old Node with nothing installed. It sets up, then hands over to tasks.ts.
import { delimiter, dirname } from 'node:path'
import { exitWith, run } from './setup/commands.mjs'
import { ensureDependencies } from './setup/dependencies.mjs'
import { ensureNode } from './setup/node.mjs'

/** npm passes a stop signal only to the shell that it started, which would leave the launcher holding its port. */
function stopWithNpm() {
  const shell = process.ppid
  setInterval(() => process.ppid === shell || process.kill(process.pid, 'SIGTERM'), 200).unref()
}

async function main() {
  if (process.env.npm_lifecycle_event) stopWithNpm()
  const node = await ensureNode()
  Object.assign(process.env, {
    PATH: dirname(node) + delimiter + process.env.PATH,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  })
  await ensureDependencies()
  await run(node, ['--import', 'tsx', 'scripts/tasks.ts', ...process.argv.slice(2)])
}

main().catch(exitWith)
