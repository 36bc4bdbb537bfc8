import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/theme/metrics'
import { Text } from '../ui/Text'

export function Section({ title, intro, children }: PropsWithChildren<{ title: string; intro?: string }>) {
  return (
    <View style={styles.section}>
      <View style={styles.close}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {intro ? <Text color="muted">{intro}</Text> : null}
      </View>
      {children}
    </View>
  )
}

/** A caption over a control, as a text field has. */
export function Captioned({ caption, children }: PropsWithChildren<{ caption: string }>) {
  return (
    <View style={styles.close}>
      <Text variant="label">{caption}</Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: space.lg },
  close: { gap: space.xs },
})
