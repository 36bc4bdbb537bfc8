// @ts-check
import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { ROOT, step } from './commands.mjs'

/** @param {string} path */
const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'))

/**
 * Whether every package in the lock file is installed at its version. Optional ones are for other platforms.
 * @param {string} root
 */
export function matchesLockFile(root) {
  /** @type {Record<string, { version: string, optional?: boolean }>} */
  const packages = readJson(join(root, 'package-lock.json')).packages
  return Object.entries(packages).every(([folder, { version, optional }]) => {
    if (folder === '') return true
    const manifest = join(root, folder, 'package.json')
    return existsSync(manifest) ? readJson(manifest).version.replace(/^v/, '') === version : optional
  })
}

export async function ensureDependencies() {
  if (matchesLockFile(ROOT)) return
  await step('Installing dependencies (about a minute)', 'npm', ['ci', '--include=dev', '--loglevel=error'], {
    shell: process.platform === 'win32',
  })
}
