import { archiveRouteFor } from '@/lib/archive/routes'
import { importFromLink } from './imports'

/** Where a link from the system leads. Null stays on the current screen, as the import opens the Reader itself. */
export function routeForSystemLink({ path, initial }: { path: string; initial: boolean }) {
  if (!importFromLink(path)) return archiveRouteFor(path)
  return initial ? '/' : null
}
