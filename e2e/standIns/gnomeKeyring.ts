import { execFile, spawn, spawnSync, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout } from 'node:timers/promises'
import { promisify } from 'node:util'

const isInstalled = (command: string) => !spawnSync(command, ['--help']).error

export const hasGnomeKeyring =
  process.platform === 'linux' && ['dbus-daemon', 'dbus-send', 'gnome-keyring-daemon'].every(isInstalled)

/** The bus starts no service by itself, so no password prompt can appear. */
const busConfig = (address: string) => `<busconfig>
  <type>session</type>
  <listen>${address}</listen>
  <policy context="default"><allow send_destination="*"/><allow receive_sender="*"/><allow own="*"/></policy>
</busconfig>`

async function stop(child: ChildProcess | undefined) {
  if (child?.kill()) await once(child, 'exit')
}

/** A message bus and a home folder of the test's own, where a real gnome-keyring can come and go. */
export async function startPrivateSession() {
  const home = mkdtempSync(join(tmpdir(), 'keyring-'))
  const busAddress = `unix:path=${home}/bus`
  const env = {
    PATH: process.env.PATH,
    HOME: home,
    XDG_RUNTIME_DIR: home,
    DBUS_SESSION_BUS_ADDRESS: busAddress,
  }
  writeFileSync(join(home, 'bus.conf'), busConfig(busAddress))
  const bus = spawn('dbus-daemon', [`--config-file=${home}/bus.conf`, '--print-address'], {
    env,
    stdio: ['ignore', 'pipe', 'ignore'],
  })
  await once(bus.stdout, 'data')

  const hasLoginKeyring = () =>
    promisify(execFile)(
      'dbus-send',
      [
        '--print-reply',
        '--dest=org.freedesktop.secrets',
        '/org/freedesktop/secrets',
        'org.freedesktop.Secret.Service.ReadAlias',
        'string:default',
      ],
      { env },
    ).then(
      ({ stdout }) => stdout.includes('login'),
      () => false,
    )

  let keyring: ChildProcess | undefined

  return {
    busAddress,
    stopKeyring: () => stop(keyring),
    /** Replaces the running keyring. Start it unlocked the first time, which creates its store. */
    async startKeyring(state: 'unlocked' | 'locked') {
      await stop(keyring)
      const unlock = state === 'unlocked' ? ['--unlock'] : []
      keyring = spawn('gnome-keyring-daemon', ['--foreground', '--components=secrets', ...unlock], {
        env,
        stdio: ['pipe', 'ignore', 'ignore'],
      })
      keyring.stdin?.end('test password')
      while (!(await hasLoginKeyring())) {
        if (keyring.exitCode !== null) throw new Error('gnome-keyring did not start.')
        await setTimeout(20)
      }
    },
    async close() {
      await stop(keyring)
      await stop(bus)
      rmSync(home, { recursive: true })
    },
  }
}
