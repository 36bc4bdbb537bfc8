import { createProcessLocks } from '@/lib/storage/processLocks'

export const locks = createProcessLocks()
