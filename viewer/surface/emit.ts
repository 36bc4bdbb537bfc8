import type { TextSurfaceEvents } from '../../src/lib/viewer/textSurface'

export type Emit = <Name extends keyof TextSurfaceEvents>(name: Name, event: TextSurfaceEvents[Name]) => void
