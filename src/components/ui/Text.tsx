import { Text as NativeText, type TextProps } from 'react-native'
import type { Colors } from '@/theme/colors'
import { typography } from '@/theme/typography'
import { useColors } from '@/theme/useColors'

interface Props extends TextProps {
  variant?: keyof typeof typography
  color?: keyof Colors
}

export function Text({ variant = 'body', color = 'text', style, ...props }: Props) {
  return <NativeText {...props} style={[typography[variant], { color: useColors()[color] }, style]} />
}
