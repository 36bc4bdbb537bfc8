import type { Peer } from '../src/lib/viewer/peer'
import type { hostCalls } from '../src/lib/viewer/protocol'

/** The app, as the viewer sees it. */
export type Host = Pick<Peer<typeof hostCalls>, 'call' | 'tell'>
