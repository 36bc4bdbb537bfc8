import { TIME_LIMITS } from '@/lib/ai/deadline'
import { createProviders } from '@/lib/ai/providers'
import { locks } from '@/platform/locks'
import { secretStore } from '@/platform/secretStore'
import { network } from './network'
import { preferences } from './preferences'
import { records } from './storage'

export const providers = createProviders({
  records,
  secrets: secretStore,
  locks,
  preferences,
  transport: {
    fetch: (url, init) => fetch(url, init),
    isOnline: () => network.getState().online,
    limits: TIME_LIMITS,
  },
})
