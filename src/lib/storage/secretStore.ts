/** The system's key store. Names hold only letters, digits, dots, dashes and underscores. */
export interface SecretStore {
  /** Null when nothing is saved. Rejects with UnreadableSecretError when something is, but cannot be read. */
  get(name: string): Promise<string | null>
  set(name: string, secret: string): Promise<void>
  remove(name: string): Promise<void>
  /** False on a computer with no keychain, where secrets last until the launcher stops. */
  outlivesRestart(): Promise<boolean>
}

export class UnreadableSecretError extends Error {
  constructor() {
    super('The saved secret can no longer be read')
  }
}
