import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useIsSheetOpen } from '@/hooks/useSheetTurn'
import { IMPORT_STAGES } from '@/lib/library/importer'
import { importer } from '@/services/library'
import { space } from '@/theme/metrics'
import { FloatingCard } from '../ui/FloatingCard'
import { ProgressBar } from '../ui/ProgressBar'
import { Text } from '../ui/Text'

export function ImportProgressCard() {
  const { progress } = useStore(importer.state)
  const isAsking = useIsSheetOpen()
  if (!progress || isAsking) return null
  const fraction = (IMPORT_STAGES.indexOf(progress.stage) + 0.5) / IMPORT_STAGES.length
  return (
    <FloatingCard role="status" outline="border">
      <View style={styles.content}>
        <Text numberOfLines={1}>
          {progress.stage} {progress.name}
        </Text>
        <ProgressBar label="Import progress" fraction={fraction} />
      </View>
    </FloatingCard>
  )
}

const styles = StyleSheet.create({ content: { width: 320, flexShrink: 1, gap: space.sm, padding: space.md } })
