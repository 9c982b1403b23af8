import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

import type { Tone } from '@/config/theme'
import type { Action, IconName } from '@/types/ui'
import { Store } from '@/utils/Store'
import { joinLabels } from '@/utils/text'

export interface ToastContent {
  title: string
  body?: string
  caption?: string
  tone: Tone
  icon: IconName
  action?: Action
  /** Called when the message itself is tapped. */
  onPress?: () => void
  /** Marks a notification, as opposed to the result of the user's own action. */
  isIncoming?: boolean
}

export const TOAST_TYPE = 'card'

/** The height of the tabs in the focused screen's header. Toasts appear below them. */
export const headerTabsHeight = new Store(0)

const DURATION_MS = 4000
const DURATION_WITH_ACTION_MS = 7000

export const currentToast = new Store<ToastContent | undefined>(undefined)

/** Whether `toast` offers Undo or Retry. A toast that the user did not cause must not replace it. */
export const hasProtectedAction = (toast: ToastContent | undefined): boolean =>
  Boolean(toast?.action && !toast.isIncoming)

/** Shows `content` in place of the current toast, and announces it to screen readers. */
export const showToast = (content: ToastContent): void => {
  Toast.show({
    type: TOAST_TYPE,
    props: content,
    onShow: () => currentToast.setState(content),
    onHide: () => currentToast.setState(undefined),
    visibilityTime: content.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  })
  AccessibilityInfo.announceForAccessibility(
    joinLabels(content.title, content.body, content.caption),
  )
}

export const showSuccessToast = (title: string, body?: string): void =>
  showToast({ title, body, tone: 'success', icon: 'check-circle' })

export const hideToast = (): void => Toast.hide()

/** Hides the current toast only if its action calls `onPress`. */
export const hideToastWithAction = (onPress: Action['onPress'] | undefined): void => {
  if (onPress && onPress === currentToast.getState()?.action?.onPress) hideToast()
}
