import type { Locks } from '@/lib/storage/locks'

export const locks: Locks = {
  hold: async (name, work) => navigator.locks.request(name, work),
  isHeld: async (name) => (await navigator.locks.query()).held?.some((lock) => lock.name === name) ?? false,
}
