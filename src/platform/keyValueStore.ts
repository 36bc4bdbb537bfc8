import AsyncStorage from '@react-native-async-storage/async-storage'
import type { KeyValueStore } from '@/lib/storage/keyValueStore'

const keys = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))

export const keyValueStore: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  async remove(removed) {
    if (removed.length > 0) await AsyncStorage.multiRemove(removed)
  },
  keys,
  async entries(prefix) {
    const pairs = await AsyncStorage.multiGet(await keys(prefix))
    return pairs.filter((pair): pair is [string, string] => pair[1] !== null)
  },
  // A device runs one copy of the app.
  onChangeElsewhere: () => () => {},
}
