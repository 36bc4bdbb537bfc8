import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/theme/metrics'
import { ButtonRow } from './ButtonRow'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface Props extends PropsWithChildren {
  icon: IconName
  title: string
  message?: string
}

/** Its children are the buttons that say what to do next. */
export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <View style={styles.frame}>
      <Icon name={icon} size={48} color="muted" />
      <Text variant="heading" role="heading" style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" style={styles.words}>
          {message}
        </Text>
      ) : null}
      {children ? (
        <View style={styles.actions}>
          <ButtonRow align="center">{children}</ButtonRow>
        </View>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  words: { textAlign: 'center', maxWidth: 420 },
  actions: { marginTop: space.md, alignSelf: 'stretch' },
})
