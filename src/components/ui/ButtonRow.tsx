import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/theme/metrics'

const ALIGNMENTS = { start: 'flex-start', center: 'center', end: 'flex-end' } as const

export function ButtonRow({
  align = 'end',
  children,
}: PropsWithChildren<{ align?: keyof typeof ALIGNMENTS }>) {
  return <View style={[styles.row, { justifyContent: ALIGNMENTS[align] }]}>{children}</View>
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
})
