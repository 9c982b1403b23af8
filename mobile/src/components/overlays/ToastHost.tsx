import { useEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'

import { ToastCard } from '@/components/overlays/ToastCard'
import { sizes, spacing } from '@/config/theme'
import { useReducedMotion } from '@/hooks/useReducedMotion'
import { useStore } from '@/hooks/useStore'
import { useToastDismissal } from '@/hooks/useToastDismissal'
import {
  anchorFooterHeight,
  displayToasts,
  headerTabsHeight,
  openFormCount,
  TOAST_TYPE,
  visibleToasts,
  type ToastContent,
} from '@/utils/toast'

// The library keeps a hidden toast mounted off screen, where screen readers would still reach it.
const config: ToastConfig = {
  [TOAST_TYPE]: ({ isVisible, position, props }: ToastConfigParams<{ toasts: ToastContent[] }>) =>
    isVisible && (
      <View style={[styles.stack, position === 'bottom' && styles.bottomStack]}>
        {props.toasts.map((toast) => (
          <ToastCard key={toast.undoRecordId ?? 'latest'} toast={toast} />
        ))}
      </View>
    ),
}

const ENTRANCE_MS = 200

/**
 * Displays the toasts of `showToast` below the header. On a record's screen, which starts with the
 * record's title, they appear above the footer, unless a sheet or dialog is open there.
 */
export const ToastHost = (): ReactElement => {
  const headerHeight = useSafeAreaInsets().top + sizes.header + useStore(headerTabsHeight)
  const footerHeight = useStore(anchorFooterHeight)
  const isFormOpen = useStore(openFormCount) > 0
  const position = footerHeight > 0 && !isFormOpen ? 'bottom' : 'top'
  const offset = (position === 'top' ? headerHeight : footerHeight) + spacing.sm
  const duration = useReducedMotion() ? 0 : ENTRANCE_MS
  useToastDismissal()
  // The library reads `position` and `offset` only when a toast is shown.
  useEffect(() => displayToasts(visibleToasts.getState()), [position, offset])
  // The library does not call `onHide` when it unmounts.
  useEffect(() => () => visibleToasts.setState([]), [])

  return (
    <Toast
      type={TOAST_TYPE}
      config={config}
      position={position}
      topOffset={offset}
      bottomOffset={offset}
      animationConfig={{ type: 'timing', duration }}
    />
  )
}

const styles = StyleSheet.create({
  stack: { alignSelf: 'stretch', gap: spacing.sm, marginHorizontal: spacing.md },
  // The first toast keeps its position when a second one appears.
  bottomStack: { flexDirection: 'column-reverse' },
})
