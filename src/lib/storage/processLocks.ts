import { Mutex } from 'async-mutex'
import type { Locks } from './locks'

/** Locks for a host that runs one copy of the app. */
export function createProcessLocks(): Locks {
  const mutexes = new Map<string, Mutex>()
  return {
    async hold(name, work) {
      const mutex = mutexes.get(name) ?? new Mutex()
      mutexes.set(name, mutex)
      try {
        return await mutex.runExclusive(work)
      } finally {
        if (!mutex.isLocked()) mutexes.delete(name)
      }
    },
    isHeld: async (name) => mutexes.get(name)?.isLocked() ?? false,
  }
}
