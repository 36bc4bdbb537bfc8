import { StyleSheet, View } from 'react-native'
import type { PartState } from '@/lib/summary/progress'
import type { Colors } from '@/theme/colors'
import { radius } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'

/** A book's parts go on in further rows. */
const MOST_IN_A_ROW = 40

// A part under way is an outline and a finished one is solid, so they differ in more than colour.
const LOOKS: Record<PartState, { fill: keyof Colors; line: keyof Colors }> = {
  waiting: { fill: 'border', line: 'border' },
  running: { fill: 'accentTint', line: 'accent' },
  done: { fill: 'accent', line: 'accent' },
  failed: { fill: 'errorTint', line: 'error' },
}

export function PartsBar({ parts }: { parts: PartState[] }) {
  const colors = useColors()
  const count = (wanted: PartState) => parts.filter((state) => state === wanted).length
  const inWords = (['done', 'running', 'waiting', 'failed'] as const)
    .filter(count)
    .map((state) => `${count(state)} ${state}`)
    .join(', ')
  const width = `${100 / Math.min(parts.length, MOST_IN_A_ROW)}%` as const

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Parts"
      aria-valuemin={0}
      aria-valuemax={parts.length}
      aria-valuenow={count('done')}
      aria-valuetext={inWords}
      style={styles.bar}
    >
      {parts.map((state, index) => (
        <View key={index} style={[styles.cell, { width }]}>
          <View
            style={[
              styles.part,
              { backgroundColor: colors[LOOKS[state].fill], borderColor: colors[LOOKS[state].line] },
            ]}
          />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', margin: -1 },
  cell: { padding: 1 },
  part: { height: 10, borderWidth: 1, borderRadius: radius.pill },
})
