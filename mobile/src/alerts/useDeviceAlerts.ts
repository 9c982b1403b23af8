import { useEffect, useEffectEvent, useState } from 'react'

import { DeviceAlertDispatcher } from '@/alerts/DeviceAlertDispatcher'
import { useLiveFilter } from '@/alerts/useLiveFilter'
import { BURST_MS, useNewNotifications } from '@/alerts/useNewNotifications'
import { usePushPermission } from '@/alerts/usePushPermission'
import { useGateways } from '@/context/GatewaysContext'
import { useSessionManager, useSyncEngine, useUser } from '@/context/SessionContext'
import { useScheduledAlerts } from '@/hooks/useDeadlines'
import { useStore } from '@/hooks/useStore'
import { Store } from '@/utils/Store'

/** Set while the device lacks alerts that it should have scheduled. */
export const scheduleFailure = new Store<{ onRetry: () => Promise<void> } | undefined>(undefined)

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

  const { serializedNewIds, takeNotifications } = useNewNotifications('deviceAlertLog')
  const isLive = useLiveFilter()
  const presentNotifications = useEffectEvent(() => {
    const notifications = takeNotifications().filter(isLive)
    if (isEnabled) void dispatcher.presentNotifications(notifications)
  })

  // Unlike a toast, a delivered alert cannot be updated, so it waits for the end of a burst.
  useEffect(() => {
    if (!serializedNewIds) return undefined
    const timeout = setTimeout(() => presentNotifications(), BURST_MS)

    return () => clearTimeout(timeout)
  }, [serializedNewIds])
}
