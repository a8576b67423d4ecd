import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import {
  FLOATING_SHADOW,
  MOTION_DURATION_MS,
  radius,
  sizes,
} from '@/theme/metrics'
import { TONES } from '@/theme/colors'
import { useColors } from '@/theme/useTheme'
import { Banner, type BannerProps } from './Banner'

/**
 * `tone` defaults to `success`. A new toast replaces the current one.
 * Returns the function that dismisses it.
 */
type ShowToast = (toast: BannerProps) => () => void

const SHORT_DURATION_MS = 3000
const LONG_DURATION_MS = 7000

const ShowToastContext = createContext<ShowToast | null>(null)

export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext)
  if (showToast === null) {
    throw new Error('useToast was called outside ToastHost')
  }
  return showToast
}

interface ToastHostProps {
  /** Holds a toast back, unseen and unannounced, as the lock needs. */
  isSuspended?: boolean
  children: ReactNode
}

export function ToastHost({
  isSuspended = false,
  children,
}: ToastHostProps): ReactElement {
  const [toast, setToast] = useState<BannerProps | null>(null)
  const showToast = useCallback<ShowToast>((newToast) => {
    setToast(newToast)
    return () => setToast((current) => (current === newToast ? null : current))
  }, [])

  useEffect(() => {
    if (toast === null || isSuspended) return
    const { title, message, action } = toast
    AccessibilityInfo.announceForAccessibility(
      title ? `${title}\n${message}` : message
    )
    const durationMs = title || action ? LONG_DURATION_MS : SHORT_DURATION_MS
    const timerId = setTimeout(() => setToast(null), durationMs)
    return () => clearTimeout(timerId)
  }, [toast, isSuspended])

  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && !isSuspended && (
        <Toast {...toast} onDismiss={() => setToast(null)} />
      )}
    </ShowToastContext>
  )
}

/** Sits below the header, clear of the keyboard and of the primary action. */
function Toast({
  tone = 'success',
  action,
  onDismiss,
  ...bannerProps
}: BannerProps & { onDismiss(): void }): ReactElement {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const dismissingAction = action && {
    label: action.label,
    onPress() {
      onDismiss()
      action.onPress()
    },
  }
  return (
    <View
      style={[
        styles.container,
        {
          top: insets.top + sizes.header,
          pointerEvents: action ? 'auto' : 'none',
        },
      ]}
    >
      <Animated.View
        entering={FadeInUp.duration(MOTION_DURATION_MS)}
        style={[styles.toast, { borderColor: colors[TONES[tone].foreground] }]}
      >
        <Banner {...bannerProps} tone={tone} action={dismissingAction} />
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: sizes.gutter,
  },
  toast: {
    borderWidth: 1,
    borderRadius: radius.button + 1,
    boxShadow: FLOATING_SHADOW,
  },
})
