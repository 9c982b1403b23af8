import { useEffect, useEffectEvent } from 'react'

import { getAlertDispatcher } from '@/alerts/getAlertDispatcher'
import { isPresentable } from '@/alerts/presentationLog'
import { useLiveFilter } from '@/alerts/useLiveFilter'
import { BURST_MS } from '@/alerts/useNewNotifications'
import { usePushPermission } from '@/alerts/usePushPermission'
import { useGateways } from '@/context/GatewaysContext'
import { useSessionManager, useSyncEngine, useUser } from '@/context/SessionContext'
import { useScheduledAlerts } from '@/hooks/useDeadlines'
import { useNotifications } from '@/hooks/useNotifications'
import { useStore } from '@/hooks/useStore'
import type { Notification } from '@/types/api'
import { Store } from '@/utils/Store'

/** Set while the device lacks alerts that it should have scheduled. */
export const scheduleFailure = new Store<{ onRetry: () => Promise<void> } | undefined>(undefined)

/** Keeps the server's upcoming alerts scheduled on the device, and hands it live notifications. */
export const useDeviceAlerts = (): void => {
  const { push } = useGateways()
  const engine = useSyncEngine()
  const user = useUser()
  const dispatcher = getAlertDispatcher(useSessionManager(), { engine, user }, push)

  const { pushOptIn, notifPrefs } = user
  const { permission } = usePushPermission()
  const isEnabled = pushOptIn && permission === 'granted'

  const scheduledAlerts = useScheduledAlerts().data
  const isForeground = useStore(engine.connection.isForeground)
  // `isForeground` is a dependency so that a failed sync is repeated even if the list never changes.
  useEffect(() => {
    const alerts = isEnabled && notifPrefs.Deadline ? scheduledAlerts : []
    if (!permission || !alerts) return undefined
    let isCurrent = true

    const syncSchedule = async (): Promise<void> => {
      const hasFailed = !(await dispatcher.syncSchedule(alerts)) && alerts.length > 0
      if (isCurrent) scheduleFailure.setState(hasFailed ? { onRetry: syncSchedule } : undefined)
    }
    void syncSchedule()

    return () => {
      isCurrent = false
    }
  }, [dispatcher, permission, isEnabled, notifPrefs.Deadline, scheduledAlerts, isForeground])
  useEffect(() => () => scheduleFailure.setState(undefined), [])

  const { data: unread = [], hasMore } = useNotifications({ isUnread: true })
  const serializedUnreadIds = unread.map(({ id }) => id).join()
  const isLive = useLiveFilter()
  // In the foreground, a toast alone shows what arrived before the app was opened.
  const shouldPresent = (notification: Notification): boolean =>
    isEnabled && isPresentable(notification, notifPrefs) && (!isForeground || isLive(notification))
  const presentNotifications = useEffectEvent(
    () => void dispatcher.presentNewNotifications(unread, { hasMore, shouldPresent }),
  )

  // Unlike a toast, a delivered alert cannot be updated, so it waits for the end of a burst.
  useEffect(() => {
    if (!serializedUnreadIds) return undefined
    const timeout = setTimeout(() => presentNotifications(), BURST_MS)

    return () => clearTimeout(timeout)
  }, [serializedUnreadIds])
}
