import { useEffect, useEffectEvent, useRef } from 'react'

import { summarizeNotifications, type AlertSummary } from '@/alerts/summarizeNotifications'
import { useLiveFilter } from '@/alerts/useLiveFilter'
import { BURST_MS, useNewNotifications } from '@/alerts/useNewNotifications'
import { useSyncEngine } from '@/context/SessionContext'
import { useStore } from '@/hooks/useStore'
import { translate } from '@/lang/i18n'
import { isRecordOpen, openAlertTarget } from '@/navigation/rootNavigation'
import type { Notification } from '@/types/api'
import { showToast } from '@/utils/toast'

/** An open thread shows its new message, and an open task or stage shows its time left. */
const isAlreadyOnScreen = (notification: Notification): boolean =>
  (notification.kind === 'Query' || notification.kind === 'Deadline') &&
  notification.refKind !== 'Settlement' &&
  isRecordOpen(notification)

const isSameBurst = (first: Notification, second: Notification): boolean =>
  Math.abs(Date.parse(first.createdAt) - Date.parse(second.createdAt)) <= BURST_MS

const showSummaryToast = ({ target, ...content }: AlertSummary): void => {
  const onPress = (): void => openAlertTarget(target)
  showToast({ ...content, onPress, action: { label: translate('common.view'), onPress } })
}

/**
 * Shows new notifications as one toast, once the app is in the foreground. When a burst spans several
 * responses, the toast is updated to cover all of it.
 */
export const useNotificationToasts = (): void => {
  const { arrivalKey, takeNotifications } = useNewNotifications('toastLog')
  const isForeground = useStore(useSyncEngine().connection.isForeground)
  const isLive = useLiveFilter()
  const lastBurstRef = useRef<Notification[]>([])

  const presentNotifications = useEffectEvent(() => {
    const arrivals = takeNotifications().filter((arrival) => !isAlreadyOnScreen(arrival))
    const earlierArrivals = lastBurstRef.current.filter((earlierArrival) =>
      arrivals.some((arrival) => isSameBurst(arrival, earlierArrival)),
    )
    const burst = [...arrivals, ...earlierArrivals]
    lastBurstRef.current = burst.filter(isLive)

    const summary = summarizeNotifications(burst, new Date())
    if (summary) showSummaryToast(summary)
  })

  useEffect(() => {
    if (arrivalKey && isForeground) presentNotifications()
  }, [arrivalKey, isForeground])
}
