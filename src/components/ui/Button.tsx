import { ActivityIndicator, StyleSheet } from 'react-native'
import type { Colors } from '@/theme/colors'
import { radius, space } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

type Look = { ink: keyof Colors; fill?: keyof Colors; line?: keyof Colors }

const LOOKS = {
  primary: { ink: 'onAccent', fill: 'accentStrong' },
  secondary: { ink: 'accentStrong', line: 'accent' },
  quiet: { ink: 'accentStrong' },
  danger: { ink: 'error', line: 'error' },
} satisfies Record<string, Look>

interface Props extends Omit<TouchableProps, 'children'> {
  label: string
  look?: keyof typeof LOOKS
  icon?: IconName
  busy?: boolean
}

export function Button({ label, look = 'secondary', icon, busy, disabled, style, ...props }: Props) {
  const colors = useColors()
  const { ink, fill, line }: Look = LOOKS[look]
  const paint = { backgroundColor: fill && colors[fill], borderColor: line ? colors[line] : 'transparent' }
  return (
    <Touchable
      aria-label={label}
      {...props}
      disabled={disabled || busy}
      style={[styles.button, look === 'quiet' && styles.quiet, paint, style]}
    >
      {busy ? (
        <ActivityIndicator size="small" color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant="button" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  quiet: { paddingHorizontal: space.md },
  label: { flexShrink: 1 },
})
