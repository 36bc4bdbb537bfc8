// @ts-check
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { accessSync, constants } from 'node:fs'
import { delimiter, join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('../..', import.meta.url))

/** @type {NodeJS.Signals[]} */
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP']

/** A command that ended badly and has already said why. */
class CommandFailed extends Error {
  /** @param {number} exitCode */
  constructor(exitCode) {
    super(`A command ended with status ${exitCode}.`)
    this.exitCode = exitCode
  }
}

/**
 * Runs a command on this process's terminal. Stopping this process stops the command.
 * @param {string} command
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 */
export async function run(command, args, options) {
  const child = spawn(command, args, { cwd: ROOT, stdio: 'inherit', ...options })
  const forward = (/** @type {NodeJS.Signals} */ signal) => child.kill(signal)
  for (const signal of STOP_SIGNALS) process.on(signal, forward)
  const [exitCode] = await once(child, 'exit')
  for (const signal of STOP_SIGNALS) process.off(signal, forward)
  if (exitCode !== 0) throw new CommandFailed(exitCode ?? 1)
}

/**
 * Runs a set-up step. It writes to stderr and reads nothing, so the task's own input and output stay clean.
 * @param {string} title
 * @param {string} command
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 */
export function step(title, command, args, options) {
  console.error(`> ${title}`)
  return run(command, args, { stdio: ['ignore', 2, 2], ...options })
}

/** @param {string} path */
export function isExecutable(path) {
  try {
    accessSync(path, constants.X_OK)
    return true
  } catch {
    return false
  }
}

/** @param {string} command */
export function findOnPath(command) {
  const file = process.platform === 'win32' ? `${command}.exe` : command
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, file))
    .find(isExecutable)
}

/** @param {Error} error */
export function exitWith(error) {
  if (!(error instanceof CommandFailed)) console.error(error.message)
  process.exitCode = error instanceof CommandFailed ? error.exitCode : 1
}
