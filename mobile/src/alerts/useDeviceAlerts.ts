import { useEffect, useEffectEvent, useState } from 'react'

import { DeviceAlertDispatcher } from '@/alerts/DeviceAlertDispatcher'
import { useLiveFilter } from '@/alerts/useLiveFilter'
import { BURST_MS, useNewNotifications } from '@/alerts/useNewNotifications'
import { usePushPermission } from '@/alerts/usePushPermission'
import { useGateways } from '@/context/GatewaysContext'
import { useSessionManager, useSyncEngine, useUser } from '@/context/SessionContext'
import { useScheduledAlerts } from '@/hooks/useDeadlines'
import { useStore } from '@/hooks/useStore'

/** Keeps the server's upcoming alerts scheduled on the device, and hands it live notifications. */
export const useDeviceAlerts = (): void => {
  const { push } = useGateways()
  const session = useSessionManager().state
  const [dispatcher] = useState(
    () => new DeviceAlertDispatcher(push, () => session.getState().status === 'signedIn'),
  )

  const { pushOptIn, notifPrefs } = useUser()
  const { permission } = usePushPermission()
  const isEnabled = pushOptIn && permission === 'granted'

  const scheduledAlerts = useScheduledAlerts().data
  const isForeground = useStore(useSyncEngine().connection.isForeground)
  // `isForeground` is a dependency so that a failed sync is repeated even if the list never changes.
  useEffect(() => {
    if (!permission) return
    if (!isEnabled || !notifPrefs.Deadline) void dispatcher.syncSchedule([])
    else if (scheduledAlerts) void dispatcher.syncSchedule(scheduledAlerts)
  }, [dispatcher, permission, isEnabled, notifPrefs.Deadline, scheduledAlerts, isForeground])

  const { arrivalKey, takeNotifications } = useNewNotifications('deviceAlertLog')
  const isLive = useLiveFilter()
  const presentNotifications = useEffectEvent(() => {
    const notifications = takeNotifications().filter(isLive)
    if (isEnabled) void dispatcher.presentNotifications(notifications)
  })

  // Unlike a toast, a delivered alert cannot be updated, so it waits for the end of a burst.
  useEffect(() => {
    if (!arrivalKey) return undefined
    const timeout = setTimeout(() => presentNotifications(), BURST_MS)

    return () => clearTimeout(timeout)
  }, [arrivalKey])
}
