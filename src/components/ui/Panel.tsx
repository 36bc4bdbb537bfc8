import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useIsWide } from '@/hooks/useIsWide'
import { useColors } from '@/theme/useColors'
import { Sheet, type SheetProps } from './Sheet'
import { TitleBar } from './TitleBar'

const WIDTH_SHARE = 0.42

interface Props extends Omit<SheetProps, 'tall'> {
  side: 'left' | 'right'
  widest: number
}

/** Sits in a row beside the page on a wide screen, and is a tall sheet on a narrow one. Its content scrolls itself. */
export function Panel({ side, widest, ...sheet }: Props) {
  const colors = useColors()
  const { width } = useWindowDimensions()
  if (!useIsWide()) return <Sheet {...sheet} tall />
  if (!sheet.visible) return null
  return (
    <View
      role="complementary"
      aria-label={sheet.title}
      style={[
        styles[side],
        {
          width: Math.min(widest, width * WIDTH_SHARE),
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      <TitleBar title={sheet.title} onClose={sheet.onClose} />
      {sheet.children}
    </View>
  )
}

const styles = StyleSheet.create({
  left: { borderRightWidth: 1 },
  right: { borderLeftWidth: 1 },
})
