import { Platform, StyleSheet } from 'react-native'
import { radius } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { Icon, type IconName } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface Props extends Omit<TouchableProps, 'children'> {
  label: string
  icon: IconName
  /** Makes it a toggle, which is tinted while on. */
  on?: boolean
  /** For a button that repeats down a list: paler, and never tinted. */
  quiet?: boolean
}

export function IconButton({ label, icon, on, quiet, style, ...props }: Props) {
  const colors = useColors()
  const toggleState = Platform.OS === 'web' ? { 'aria-pressed': on } : { 'aria-selected': on }
  return (
    <Touchable
      aria-label={label}
      {...toggleState}
      {...props}
      style={[styles.button, on && !quiet && { backgroundColor: colors.accentTint }, style]}
    >
      <Icon name={icon} color={on ? 'onAccentTint' : quiet ? 'muted' : 'text'} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
})
