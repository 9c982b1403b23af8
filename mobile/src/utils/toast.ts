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
}

export const TOAST_TYPE = 'card'

/** The height of the tabs in the focused screen's header. Toasts appear below them. */
export const headerTabsHeight = new Store(0)

const DURATION_MS = 4000
const DURATION_WITH_ACTION_MS = 7000

let lastContent: ToastContent | undefined

/** Shows `content` in place of the current toast, and announces it to screen readers. */
export const showToast = (content: ToastContent): void => {
  lastContent = content
  Toast.show({
    type: TOAST_TYPE,
    props: content,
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
  if (onPress && onPress === lastContent?.action?.onPress) hideToast()
}
