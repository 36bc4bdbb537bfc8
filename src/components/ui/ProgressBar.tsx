import { StyleSheet, View } from 'react-native'
import { radius } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const colors = useColors()
  const percent = Math.round(100 * Math.min(1, fraction))
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radius.pill },
})
