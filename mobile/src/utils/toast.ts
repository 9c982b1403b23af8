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
  /** Set when `action` is Undo: the id of the record whose change it reverses. */
  undoRecordId?: string
}

export const TOAST_TYPE = 'card'

const DURATION_MS = 4000
const DURATION_WITH_ACTION_MS = 7000

/** The height of the tabs in the focused screen's header. Toasts appear below them. */
export const headerTabsHeight = new Store(0)

/** The height of the focused screen's footer if toasts appear above it, or else 0. */
export const anchorFooterHeight = new Store(0)

/** The number of focused forms, open sheets and open dialogs. */
export const openFormCount = new Store(0)

/** At most two: one that offers Undo, followed by the latest. */
export const visibleToasts = new Store<ToastContent[]>([])

export const isUndoOrRetryOffered = (): boolean =>
  visibleToasts.getState().some(({ action, isIncoming }) => action && !isIncoming)

/** Displays `toasts` at the host's current position, and restarts the timer that hides them. */
export const displayToasts = (toasts: ToastContent[]): void => {
  if (toasts.length === 0) return Toast.hide()

  Toast.show({
    type: TOAST_TYPE,
    props: { toasts },
    onShow: () => visibleToasts.setState(toasts),
    onHide: () => visibleToasts.setState([]),
    visibilityTime: toasts.some(({ action }) => action) ? DURATION_WITH_ACTION_MS : DURATION_MS,
  })
}

/**
 * Shows `content` in place of the current toast, and announces it to screen readers. Only another
 * Undo replaces an Undo: any other toast appears with it.
 */
export const showToast = (content: ToastContent): void => {
  const undoToast = visibleToasts.getState().find(({ undoRecordId }) => undoRecordId)
  displayToasts(undoToast && !content.undoRecordId ? [undoToast, content] : [content])
  AccessibilityInfo.announceForAccessibility(
    joinLabels(content.title, content.body, content.caption),
  )
}

export const showSuccessToast = (title: string, body?: string): void =>
  showToast({ title, body, tone: 'success', icon: 'check-circle' })

export const hideAllToasts = (): void => Toast.hide()

export const hideMatchingToast = (isMatch: (toast: ToastContent) => boolean): void => {
  const toasts = visibleToasts.getState()
  if (toasts.some(isMatch)) displayToasts(toasts.filter((toast) => !isMatch(toast)))
}

/** Hides the toast whose action calls `onPress`. */
export const hideToastWithAction = (onPress: Action['onPress'] | undefined): void =>
  hideMatchingToast(({ action }) => action !== undefined && action.onPress === onPress)

/** Counts a form, sheet or dialog in `openFormCount` until the returned function is called. */
export const registerOpenForm = (): (() => void) => {
  openFormCount.setState(openFormCount.getState() + 1)
  return () => openFormCount.setState(openFormCount.getState() - 1)
}
