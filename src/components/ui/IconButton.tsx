import { StyleSheet } from 'react-native'
import { radius } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { Icon, type IconName } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface Props extends Omit<TouchableProps, 'children'> {
  label: string
  icon: IconName
  /** For a button that repeats down a list: paler, and never tinted. */
  quiet?: boolean
}

export function IconButton({ label, icon, on, quiet, style, ...props }: Props) {
  const colors = useColors()
  return (
    <Touchable
      aria-label={label}
      on={on}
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
