import type { ComponentRef, Ref } from 'react'
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native'
import { radius, space, TOUCH_TARGET } from '@/theme/metrics'
import { typography } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface Props extends TextInputProps {
  /** The accessible name, and the words above the field unless `caption` differs. */
  label: string
  /** Null where an icon or the field's place already says what it is. */
  caption?: string | null
  icon?: IconName
  hint?: string
  error?: string | null
  frameStyle?: StyleProp<ViewStyle>
  ref?: Ref<ComponentRef<typeof TextInput>>
}

export function TextField({ label, caption = label, icon, hint, error, frameStyle, style, ...props }: Props) {
  const colors = useColors()
  const paint = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: error ? colors.error : colors.fieldBorder,
  }
  return (
    <View style={[styles.frame, frameStyle]}>
      {caption !== null && <Text variant="label">{caption}</Text>}
      <View>
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          placeholderTextColor={colors.muted}
          {...props}
          style={[styles.input, icon && styles.afterIcon, paint, style]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={18} color="muted" />
          </View>
        )}
      </View>
      {error ? (
        <Text variant="caption" color="error" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  afterIcon: { paddingLeft: 38 },
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: space.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
})
