import { StyleSheet, View } from 'react-native'
import { BAR_HEIGHT, space } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { IconButton } from './IconButton'
import { Text } from './Text'

/** The head of a sheet or panel. */
export function TitleBar({ title, onClose }: { title: string; onClose(): void }) {
  return (
    <View style={[styles.bar, { borderColor: useColors().border }]}>
      <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <IconButton label="Close" icon="close" onPress={onClose} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: BAR_HEIGHT,
    paddingLeft: space.lg,
    paddingRight: 6,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
  },
  title: { flex: 1 },
})
