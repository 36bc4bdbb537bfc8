import { createRecords } from '@/lib/storage/records'
import { keyValueStore } from '@/platform/keyValueStore'
import { locks } from '@/platform/locks'

export const records = createRecords(keyValueStore, locks)
