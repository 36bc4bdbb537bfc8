// @ts-check
import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { ROOT, step } from './commands.mjs'

/** @param {string} path */
const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'))

/**
 * @param {string} root
 * @returns {{ folder: string, version: string, dev?: boolean, optional?: boolean }[]}
 */
export function lockedPackages(root) {
  return Object.entries(readJson(join(root, 'package-lock.json')).packages)
    .filter(([folder]) => folder !== '')
    .map(([folder, entry]) => ({ ...entry, folder }))
}

/**
 * Whether every package in the lock file is installed at its version. Optional ones are for other platforms.
 * @param {string} root
 */
export function matchesLockFile(root) {
  return lockedPackages(root).every(({ folder, version, optional }) => {
    const manifest = join(root, folder, 'package.json')
    return existsSync(manifest) ? readJson(manifest).version.replace(/^v/, '') === version : optional
  })
}

export const applyPatches = () =>
  step('Checking patches', process.execPath, ['node_modules/patch-package/index.js', '--error-on-fail'])

export async function ensureDependencies() {
  if (matchesLockFile(ROOT)) return
  // npm hands its own flags down to scripts, and "install --global" and "pack --dry-run" both lead here.
  const flags = ['--global=false', '--dry-run=false', '--include=dev', '--ignore-scripts', '--loglevel=error']
  await step('Installing dependencies (about a minute)', 'npm', ['ci', ...flags], {
    shell: process.platform === 'win32',
  })
  await applyPatches()
}
