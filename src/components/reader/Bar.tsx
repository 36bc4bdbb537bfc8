import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { BAR_HEIGHT, space } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'

export function Bar({ edge, children }: PropsWithChildren<{ edge: 'top' | 'bottom' }>) {
  const { border } = useColors()
  const insets = useSafeAreaInsets()
  const placing = edge === 'top' ? styles.top : [styles.bottom, { marginBottom: insets.bottom }]
  return (
    <View
      role={edge === 'top' ? 'banner' : 'navigation'}
      style={[styles.bar, placing, { borderColor: border }]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: BAR_HEIGHT },
  top: { gap: space.xs, paddingHorizontal: space.sm, borderBottomWidth: 1 },
  bottom: { gap: 2, paddingHorizontal: space.xs, borderTopWidth: 1 },
})
