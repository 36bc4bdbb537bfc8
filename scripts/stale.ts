import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'

export interface Target {
  /** The file or folder that `make` writes. */
  output: string
  /** Files and folders. Tests among them do not count. */
  inputs: string[]
  make(): Promise<unknown>
}

function filesAt(path: string): string[] {
  if (!existsSync(path) || /\.test\.tsx?$/.test(path)) return []
  if (!statSync(path).isDirectory()) return [path]
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesAt(join(path, name)))
}

/** By content, since a checkout or a copy changes times without changing anything else. */
function fingerprint(inputs: string[]) {
  const hash = createHash('sha256')
  for (const file of inputs.flatMap(filesAt)) hash.update(`${file}\0`).update(readFileSync(file))
  return hash.digest('hex')
}

export async function makeIfStale({ output, inputs, make }: Target) {
  const stamp = `${output}.stamp`
  const current = fingerprint(inputs)
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return

  rmSync(stamp, { force: true })
  mkdirSync(dirname(output), { recursive: true })
  await make()
  writeFileSync(stamp, current)
}
