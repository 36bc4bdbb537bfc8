import type { Page } from '@playwright/test'

type Database = 'records' | 'files'

/** What the app keeps in IndexedDB, by key. A file's value is its size. */
export const stored = (page: Page, database: Database) =>
  page.evaluate(
    (name) =>
      new Promise<Record<string, string | number>>((resolve) => {
        const opening = indexedDB.open(name)
        opening.onsuccess = () => {
          const store = opening.result.transaction(name).objectStore(name)
          const keys = store.getAllKeys()
          const values = store.getAll()
          values.onsuccess = () => {
            opening.result.close()
            resolve(
              Object.fromEntries(values.result.map((value, at) => [keys.result[at], value.size ?? value])),
            )
          }
        }
      }),
    database,
  )

/** Writes behind the app's back. A file's value is its bytes in base64. */
export const store = (page: Page, database: Database, entries: Record<string, string>) =>
  page.evaluate(
    ([name, values]) =>
      new Promise<void>((resolve) => {
        const opening = indexedDB.open(name)
        opening.onupgradeneeded = () => opening.result.createObjectStore(name)
        opening.onsuccess = () => {
          const writing = opening.result.transaction(name, 'readwrite')
          for (const [key, value] of Object.entries(values)) {
            writing
              .objectStore(name)
              .put(name === 'files' ? new Blob([Uint8Array.fromBase64(value)]) : value, key)
          }
          writing.oncomplete = () => resolve(opening.result.close())
        }
      }),
    [database, entries] as const,
  )
