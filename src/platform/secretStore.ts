import * as SecureStore from 'expo-secure-store'
import { UnreadableSecretError, type SecretStore } from '@/lib/storage/secretStore'

// A "this device only" item is left out of iCloud and of backups restored to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secretStore: SecretStore = {
  get: (name) =>
    SecureStore.getItemAsync(name, OPTIONS).catch(() => {
      throw new UnreadableSecretError()
    }),
  set: (name, secret) => SecureStore.setItemAsync(name, secret, OPTIONS),
  remove: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
  outlivesRestart: async () => true,
}
