import { StyleSheet, View } from 'react-native'
import { radius, space } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Props<Value extends string> {
  label: string
  /** Tabs change what the screen shows; radios choose a setting. */
  kind: 'tab' | 'radio'
  options: readonly { value: Value; label: string }[]
  value: Value | null
  onChange(value: NoInfer<Value>): void
}

export function Chips<Value extends string>({ label, kind, options, value, onChange }: Props<Value>) {
  const colors = useColors()
  return (
    <View role={kind === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.row}>
      {options.map((option) => {
        const chosen = option.value === value
        const paint = chosen
          ? { backgroundColor: colors.accentStrong, borderColor: colors.accentStrong }
          : { backgroundColor: colors.card, borderColor: colors.border }
        return (
          <Touchable
            key={option.value}
            role={kind}
            {...(kind === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, paint]}>
              <Text variant="button" color={chosen ? 'onAccent' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { justifyContent: 'center', borderRadius: radius.pill },
  chip: { paddingVertical: 7, paddingHorizontal: space.lg, borderRadius: radius.pill, borderWidth: 1 },
})
