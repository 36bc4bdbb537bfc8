import { randomBytes } from 'node:crypto'
import { name } from '../package.json'

const KEY_BYTES = 32

export const newWrappingKey = () => randomBytes(KEY_BYTES)

/**
 * The wrapping key for the library at `port`, made on first use. Rejects where the keychain is absent, locked
 * or failing, and then leaves the entry alone.
 *
 * A keychain cannot write "only if absent". Each port has its own entry, as it has its own library, and only
 * one launcher can hold a port, so no two ever race to make the same entry.
 */
export async function keychainWrappingKey(port: number): Promise<Uint8Array> {
  // Loaded here because a platform without this binary should count as having no keychain.
  const { AsyncEntry } = await import('@napi-rs/keyring')
  // Left to choose, the library falls back to the kernel's store, which forgets at reboot.
  const entryFor = (account: string) =>
    new AsyncEntry(name, `${account}-${port}`, { linux: { store: 'secret-service' } })
  const entry = entryFor('wrapping-key')

  // A locked keychain may report no entry, and ask for its password only when written to.
  async function readAfterUnlocking() {
    const probe = entryFor('probe')
    await probe.setPassword('unused')
    const saved = await entry.getPassword()
    await probe.deleteCredential()
    return saved
  }

  const saved = (await entry.getPassword()) ?? (await readAfterUnlocking())
  if (saved === null) {
    const key = newWrappingKey()
    await entry.setPassword(key.toString('base64'))
    return key
  }
  const key = Buffer.from(saved, 'base64')
  if (key.length !== KEY_BYTES) throw new Error('The keychain entry is not a wrapping key.')
  return key
}
