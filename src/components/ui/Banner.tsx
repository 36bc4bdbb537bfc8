import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, space, TOUCH_TARGET } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { ButtonRow } from './ButtonRow'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

const TONES = {
  notice: { ink: 'onAccentTint', fill: 'accentTint', icon: 'information-circle-outline' },
  error: { ink: 'error', fill: 'errorTint', icon: 'alert-circle-outline' },
} as const

interface Props extends PropsWithChildren {
  tone: keyof typeof TONES
  message: string
  detail?: string
  icon?: IconName
}

/** A message in the flow of a screen. Its children are the buttons that help. */
export function Banner({ tone, message, detail, icon, children }: Props) {
  const colors = useColors()
  const { ink, fill, icon: usualIcon } = TONES[tone]
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <View role={tone === 'error' ? 'alert' : 'status'} style={styles.message}>
        <Icon name={icon ?? usualIcon} size={20} color={ink} />
        <View style={styles.words}>
          <Text variant="button" color={ink}>
            {message}
          </Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
      </View>
      {children ? <ButtonRow>{children}</ButtonRow> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    padding: space.md,
    borderRadius: radius.field,
  },
  message: { flexDirection: 'row', gap: space.sm, flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  words: { flex: 1, gap: 2 },
})
