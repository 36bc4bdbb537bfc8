import { useWindowDimensions } from 'react-native'
import { WIDE_FROM } from '@/theme/metrics'

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM
