import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { ROOT } from './setup/commands.mjs'

/** Node's arguments for an installed package's command. Unlike node_modules/.bin, this needs no shell on Windows. */
export function tool(packageName: string, ...args: string[]) {
  const folder = join(ROOT, 'node_modules', packageName)
  const { bin } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as {
    bin: string | Record<string, string>
  }
  const [entry = ''] = typeof bin === 'string' ? [bin] : Object.values(bin)
  return [join(folder, entry), ...args]
}

/** Node's arguments for one of the project's TypeScript programs. */
export const script = (path: string, ...args: string[]) => ['--import', 'tsx', join(ROOT, path), ...args]
