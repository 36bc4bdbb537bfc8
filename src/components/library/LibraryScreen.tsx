import { EmptyState } from '../ui/EmptyState'
import { Screen } from '../ui/Screen'

export function LibraryScreen() {
  return (
    <Screen title="Library" isHome>
      <EmptyState icon="library-outline" title="No documents yet" />
    </Screen>
  )
}
