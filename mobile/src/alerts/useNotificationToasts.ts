import { useEffect, useEffectEvent, useRef } from 'react'

import { isDeletion, summarizeNotifications } from '@/alerts/summarizeNotifications'
import { useLiveFilter } from '@/alerts/useLiveFilter'
import { BURST_MS, useNewNotifications } from '@/alerts/useNewNotifications'
import { useSyncEngine } from '@/context/SessionContext'
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible'
import { useStore } from '@/hooks/useStore'
import { translate } from '@/lang/i18n'
import { isRecordOpen, openAlertTarget } from '@/navigation/rootNavigation'
import type { Notification } from '@/types/api'
import { openFormCount, showToast, visibleToasts } from '@/utils/toast'

interface ShownToast {
  shownAt: number
  notifications: Notification[]
}

/** After this long a toast counts as read, so the next one does not repeat its notifications. */
const TOAST_UPDATE_PERIOD_MS = 5000

/** A record's screen shows each change to it, but a settlement's current tab may not. */
const isAlreadyOnScreen = (notification: Notification): boolean =>
  notification.refKind !== 'Settlement' && !isDeletion(notification) && isRecordOpen(notification)

const isSameBurst = (first: Notification, second: Notification): boolean =>
  Math.abs(Date.parse(first.createdAt) - Date.parse(second.createdAt)) <= BURST_MS

/**
 * Shows new notifications as one toast. It waits while the app is in the background, the user is
 * typing, or a form, sheet, dialog or an action's result is on screen. When a batch spans several
 * responses, the toast is updated.
 */
export const useNotificationToasts = (): void => {
  const { serializedNewIds, isTruncated, takeNotifications } = useNewNotifications()
  const isForeground = useStore(useSyncEngine().connection.isForeground)
  const isKeyboardVisible = useIsKeyboardVisible()
  const isFormOpen = useStore(openFormCount) > 0
  const isResultVisible = useStore(visibleToasts).some(({ isIncoming }) => !isIncoming)
  const canShowToast = isForeground && !isKeyboardVisible && !isFormOpen && !isResultVisible
  const isLive = useLiveFilter()
  const lastToastRef = useRef<ShownToast>({ shownAt: 0, notifications: [] })

  // Everything from before the app was opened is one batch, whenever it was created.
  const isSameBatch = (first: Notification, second: Notification): boolean =>
    isLive(first) ? isLive(second) && isSameBurst(first, second) : !isLive(second)

  const presentNotifications = useEffectEvent(() => {
    const newNotifications = takeNotifications().filter(
      (notification) => !isAlreadyOnScreen(notification),
    )
    const lastToast = lastToastRef.current
    const isLastToastRecent = Date.now() - lastToast.shownAt < TOAST_UPDATE_PERIOD_MS
    const shownNotifications = lastToast.notifications.filter(
      (shown) =>
        isLastToastRecent &&
        newNotifications.some((notification) => isSameBatch(notification, shown)),
    )
    const notifications = [...newNotifications, ...shownNotifications]
    const summary = summarizeNotifications(notifications, new Date(), { isTruncated })
    if (!summary) return

    const { target, isItemDeleted, ...content } = summary
    const action = isItemDeleted
      ? undefined
      : { label: translate('common.view'), onPress: () => openAlertTarget(target) }
    lastToastRef.current = { shownAt: Date.now(), notifications }
    showToast({ ...content, action, onPress: action?.onPress, isIncoming: true })
  })

  useEffect(() => {
    if (serializedNewIds && canShowToast) presentNotifications()
  }, [serializedNewIds, canShowToast])
}
