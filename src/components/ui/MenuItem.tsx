import { StyleSheet } from 'react-native'
import { space } from '@/theme/metrics'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Props {
  label: string
  icon: IconName
  destructive?: boolean
  onPress(): void
}

export function MenuItem({ label, icon, destructive, onPress }: Props) {
  const color = destructive ? 'error' : 'text'
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.item}>
      <Icon name={icon} color={color} />
      <Text color={color}>{label}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 52 },
})
