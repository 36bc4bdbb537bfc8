import type { KeyValueStore } from '@/lib/storage/keyValueStore'
import { openDatabase } from './browser/database'

const database = openDatabase<string>('records')
const otherTabs = new BroadcastChannel('records')

export const keyValueStore: KeyValueStore = {
  get: async (key) => (await database.get(key)) ?? null,
  async set(key, value) {
    await database.set(key, value)
    otherTabs.postMessage([key])
  },
  async remove(keys) {
    await database.remove(keys)
    otherTabs.postMessage(keys)
  },
  keys: database.keys,
  entries: database.entries,
  onChangeElsewhere(listener) {
    const relay = ({ data }: MessageEvent<string[]>) => data.forEach((key) => listener(key))
    otherTabs.addEventListener('message', relay)
    return () => otherTabs.removeEventListener('message', relay)
  },
}
