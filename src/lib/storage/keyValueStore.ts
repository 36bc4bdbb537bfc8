export interface KeyValueStore {
  get(key: string): Promise<string | null>
  /** Resolves once the value is stored. Rejects when storage is full. */
  set(key: string, value: string): Promise<void>
  remove(keys: string[]): Promise<void>
  keys(prefix: string): Promise<string[]>
  entries(prefix: string): Promise<[key: string, value: string][]>
  /** Reports the keys that another desktop tab writes or removes. */
  onChangeElsewhere(listener: (key: string) => void): () => void
}
