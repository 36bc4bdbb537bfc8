import type { PropsWithChildren, ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useIsWide } from '@/hooks/useIsWide'
import { goBack } from '@/services/navigation'
import { BAR_HEIGHT, space } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { IconButton } from './IconButton'
import { Text } from './Text'

interface Props extends PropsWithChildren {
  title: string
  /** The Library has nothing to go back to. */
  isHome?: boolean
  actions?: ReactNode
}

/** A header over content. Content scrolls itself, and pads its end by the bottom safe-area inset. */
export function Screen({ title, isHome, actions, children }: Props) {
  const colors = useColors()
  const gutter = useIsWide() ? space.xl : space.lg
  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        role="banner"
        style={[
          styles.header,
          { borderColor: colors.border, paddingLeft: isHome ? gutter : space.sm, paddingRight: gutter },
        ]}
      >
        {!isHome && <IconButton label="Back" icon="chevron-back" onPress={goBack} />}
        <Text variant={isHome ? 'display' : 'heading'} role="heading" numberOfLines={1} style={styles.fill}>
          {title}
        </Text>
        {actions}
      </View>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: BAR_HEIGHT,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
  },
})
