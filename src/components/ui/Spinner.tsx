import { ActivityIndicator } from 'react-native'
import { useColors } from '@/theme/useColors'

export function Spinner({ label, size = 'small' }: { label: string; size?: 'small' | 'large' }) {
  return <ActivityIndicator aria-label={label} size={size} color={useColors().accent} />
}
