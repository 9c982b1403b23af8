import { useEffect, useEffectEvent, useRef } from 'react'

import { summarizeNotifications } from '@/alerts/summarizeNotifications'
import { useLiveFilter } from '@/alerts/useLiveFilter'
import { BURST_MS, useNewNotifications } from '@/alerts/useNewNotifications'
import { useSyncEngine } from '@/context/SessionContext'
import { useStore } from '@/hooks/useStore'
import { translate } from '@/lang/i18n'
import { isRecordOpen, navigationRef, openAlertTarget } from '@/navigation/rootNavigation'
import type { Notification } from '@/types/api'
import { hideToastWithAction, showToast } from '@/utils/toast'

interface ShownToast {
  shownAt: number
  notifications: Notification[]
  /** The key of the screen on which it appeared. */
  routeKey?: string
  onPress?: () => void
}

/** After this long a toast counts as read, so the next one does not repeat its notifications. */
const TOAST_UPDATE_PERIOD_MS = 5000

/** An open thread shows its new message, and an open task or stage shows its time left. */
const isAlreadyOnScreen = (notification: Notification): boolean =>
  (notification.kind === 'Query' || notification.kind === 'Deadline') &&
  notification.refKind !== 'Settlement' &&
  isRecordOpen(notification)

const isSameBurst = (first: Notification, second: Notification): boolean =>
  Math.abs(Date.parse(first.createdAt) - Date.parse(second.createdAt)) <= BURST_MS

const getRouteKey = (): string | undefined => navigationRef.getCurrentRoute()?.key

/**
 * Shows new notifications as one toast, once the app is in the foreground. When a batch spans several
 * responses, the toast is updated to cover all of it.
 */
export const useNotificationToasts = (): void => {
  const { serializedNewIds, isTruncated, takeNotifications } = useNewNotifications('toastLog')
  const isForeground = useStore(useSyncEngine().connection.isForeground)
  const isLive = useLiveFilter()
  const lastToastRef = useRef<ShownToast>({ shownAt: 0, notifications: [] })

  // Everything from before the app was opened is one batch, whenever it was created.
  const isSameBatch = (first: Notification, second: Notification): boolean =>
    isLive(first) ? isLive(second) && isSameBurst(first, second) : !isLive(second)

  const presentNotifications = useEffectEvent(() => {
    const arrivals = takeNotifications().filter((arrival) => !isAlreadyOnScreen(arrival))
    const lastToast = lastToastRef.current
    const isLastToastRecent = Date.now() - lastToast.shownAt < TOAST_UPDATE_PERIOD_MS
    const earlierArrivals = lastToast.notifications.filter(
      (earlierArrival) =>
        isLastToastRecent && arrivals.some((arrival) => isSameBatch(arrival, earlierArrival)),
    )
    const notifications = [...arrivals, ...earlierArrivals]
    const summary = summarizeNotifications(notifications, new Date(), { isTruncated })
    if (!summary) return

    const { target, ...content } = summary
    const onPress = (): void => openAlertTarget(target)
    lastToastRef.current = { shownAt: Date.now(), notifications, routeKey: getRouteKey(), onPress }
    showToast({ ...content, onPress, action: { label: translate('common.view'), onPress } })
  })

  useEffect(() => {
    if (serializedNewIds && isForeground) presentNotifications()
  }, [serializedNewIds, isForeground])

  // On the next screen the toast would cover the first control, and take the tap meant for it.
  useEffect(
    () =>
      navigationRef.addListener('state', () => {
        const { routeKey, onPress } = lastToastRef.current
        if (routeKey !== getRouteKey()) hideToastWithAction(onPress)
      }),
    [],
  )
}
