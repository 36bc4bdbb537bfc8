/**
 * Runs a command on this process's terminal. Stopping this process stops the command.
 * @param {string} command
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 */
export function run(
  command: string,
  args: string[],
  options?: import('node:child_process').SpawnOptions,
): Promise<void>
/**
 * Runs a set-up step. It writes to stderr and reads nothing, so the task's own input and output stay clean.
 * @param {string} title
 * @param {string} command
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 */
export function step(
  title: string,
  command: string,
  args: string[],
  options?: import('node:child_process').SpawnOptions,
): Promise<void>
/** @param {string} path */
export function isExecutable(path: string): boolean
/** @param {string} command */
export function findOnPath(command: string): string | undefined
/** @param {Error} error */
export function exitWith(error: Error): void
export const ROOT: string
