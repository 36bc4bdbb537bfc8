// @ts-check
import { existsSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { findOnPath, ROOT, step } from './commands.mjs'

const PREFIX = join(ROOT, '.toolchain/node')
const INSTALLED_MARK = join(PREFIX, 'installed')

/** @param {string} version */
export function isRecentEnough(version) {
  const [major = 0, minor = 0] = version.split('.').map(Number)
  return major > 22 || (major === 22 && minor >= 13)
}

/** The path of a Node that can run the toolchain: this one, or else Node 24 in .toolchain. */
export async function ensureNode() {
  if (isRecentEnough(process.versions.node)) return process.execPath

  if (!existsSync(INSTALLED_MARK)) {
    const micromamba = process.env.MAMBA_EXE ?? findOnPath('micromamba')
    if (!micromamba) {
      throw new Error(
        `This project needs Node 22.13 or later, and this is Node ${process.versions.node}.\n` +
          'Install Node 24 from https://nodejs.org (or run "nvm install" here), then try again.',
      )
    }
    await step('Installing Node 24 into .toolchain', micromamba, [
      'create',
      '--yes',
      '--quiet',
      '--prefix',
      PREFIX,
      '--channel',
      'conda-forge',
      'nodejs=24',
    ])
    writeFileSync(INSTALLED_MARK, '')
  }
  return join(PREFIX, process.platform === 'win32' ? 'node.exe' : 'bin/node')
}
