import type { PropsWithChildren } from 'react'
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native'
import Modal from 'react-native-modal'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useIsWide } from '@/hooks/useIsWide'
import { useSheetTurn } from '@/hooks/useSheetTurn'
import { radius, space } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { TitleBar } from './TitleBar'
import { ToastHost } from './ToastHost'

export interface SheetProps extends PropsWithChildren {
  title: string
  visible: boolean
  onClose(): void
  /** Gives the sheet a definite height and leaves padding and scrolling to its content, as a list needs. */
  tall?: boolean
}

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'] as const

/** Modal: a centred dialog on a wide screen, a bottom sheet on a narrow one. */
export function Sheet({ title, visible, onClose, tall, children }: SheetProps) {
  const colors = useColors()
  const wide = useIsWide()
  const insets = useSafeAreaInsets()
  const { shown, onArrive, onGone } = useSheetTurn(visible)
  // The library never finishes an animation of length 0.
  const [enterMs, leaveMs] = useReducedMotion() ? [1, 1] : [180, 120]
  const paint = { backgroundColor: colors.surface, borderColor: colors.border }

  return (
    <Modal
      isVisible={shown}
      aria-label={title}
      onModalWillShow={onArrive}
      onModalHide={onGone}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      animationIn={wide ? 'fadeIn' : 'slideInUp'}
      animationOut={wide ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={enterMs}
      animationOutTiming={leaveMs}
      backdropTransitionInTiming={enterMs}
      backdropTransitionOutTiming={leaveMs}
      backdropColor={colors.scrim}
      backdropOpacity={0.4}
      useNativeDriver={Platform.OS !== 'web'}
      useNativeDriverForBackdrop={Platform.OS !== 'web'}
      supportedOrientations={[...ORIENTATIONS]}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, wide ? styles.centred : styles.docked, { paddingTop: insets.top + space.xl }]}
      >
        <View
          style={[
            styles.sheet,
            wide ? styles.dialog : { paddingBottom: insets.bottom },
            tall && styles.tall,
            paint,
          ]}
        >
          <TitleBar title={title} onClose={onClose} />
          {tall ? (
            children
          ) : (
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
      <ToastHost aboveSheet />
    </Modal>
  )
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  stage: { flex: 1, pointerEvents: 'box-none' },
  centred: { marginBottom: space.xl, alignItems: 'center', justifyContent: 'center' },
  docked: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: { width: 480, borderWidth: 1, borderRadius: radius.sheet },
  tall: { height: '92%' },
  content: { padding: space.lg, gap: space.lg },
})
