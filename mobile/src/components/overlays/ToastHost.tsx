import { useEffect, type ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'

import { ToastCard } from '@/components/overlays/ToastCard'
import { sizes, spacing } from '@/config/theme'
import { useReducedMotion } from '@/hooks/useReducedMotion'
import { useToastDismissal } from '@/hooks/useToastDismissal'
import { currentToast, TOAST_TYPE, type ToastContent } from '@/utils/toast'

// The library keeps a hidden toast mounted off screen, where screen readers would still reach it.
const config: ToastConfig = {
  [TOAST_TYPE]: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
}

const ENTRANCE_MS = 200

/** Displays the toasts of `showToast` below the header. */
export const ToastHost = (): ReactElement => {
  const topOffset = useSafeAreaInsets().top + sizes.header + spacing.sm
  const duration = useReducedMotion() ? 0 : ENTRANCE_MS
  useToastDismissal()
  // The library does not call `onHide` when it unmounts.
  useEffect(() => () => currentToast.setState(undefined), [])

  return (
    <Toast
      type={TOAST_TYPE}
      config={config}
      topOffset={topOffset}
      animationConfig={{ type: 'timing', duration }}
    />
  )
}
