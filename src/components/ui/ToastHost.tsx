import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { useIsSheetOpen } from '@/hooks/useSheetTurn'
import { dismissToast, toasts } from '@/services/toasts'
import { radius, space, TOUCH_TARGET } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Text } from './Text'

const TONES = {
  success: { icon: 'checkmark-circle', shownMs: 2_200 },
  error: { icon: 'alert-circle', shownMs: 12_000 },
} as const

/** A sheet covers the app's own host, so each sheet carries one that takes over while it is open. */
export function ToastHost({ aboveSheet = false }: { aboveSheet?: boolean }) {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const toast = useStore(toasts, (state) => state.shown)
  const isOnTop = useIsSheetOpen() === aboveSheet

  useEffect(() => {
    if (!toast || !isOnTop) return
    const timer = setTimeout(dismissToast, TONES[toast.tone].shownMs)
    return () => clearTimeout(timer)
  }, [toast, isOnTop])

  if (!toast || !isOnTop) return null
  const paint = {
    backgroundColor: colors.surface,
    borderColor: colors[toast.tone],
    boxShadow: `0 6px 20px ${colors.shadow}`,
  }
  return (
    <View style={[styles.dock, { bottom: insets.bottom + space.xl }]}>
      <View role={toast.tone === 'error' ? 'alert' : 'status'} style={[styles.toast, paint]}>
        <Icon name={TONES[toast.tone].icon} color={toast.tone} />
        <Text style={styles.message}>{toast.message}</Text>
        {toast.tone === 'error' && <IconButton label="Dismiss" icon="close" onPress={dismissToast} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
    zIndex: 10,
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: 480,
    minHeight: TOUCH_TARGET,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  message: { flexShrink: 1, padding: space.sm },
})
