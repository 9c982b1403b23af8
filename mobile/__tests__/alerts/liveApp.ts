import type { Notification } from '@/types/api'

import { SETTLEMENT_ID } from '../../dev/server/builders'
import { advanceClock } from '../support/deviceState'
import { renderApp } from '../support/renderApp'

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T10:00')))

/** Runs the pending refetch, then the wait that precedes a device alert. A toast outlasts both. */
export const flushAlerts = async () => {
  await advanceClock(1000)
  await advanceClock(2000)
}

export const expireToast = () => advanceClock(10_000)

/** Starts the app, with a way to deliver notifications to it. */
export const renderLiveApp = async (options?: Parameters<typeof renderApp>[0]) => {
  const app = await renderApp(options)
  await flushAlerts()

  const publishNotifications = (...notifications: Notification[]) => {
    app.server.records.notifications.unshift(...notifications)
    app.server.emitChange('Settlement', { id: SETTLEMENT_ID })
  }
  const receiveNotifications = async (...notifications: Notification[]) => {
    publishNotifications(...notifications)
    await flushAlerts()
  }

  return { ...app, push: app.gateways.push, publishNotifications, receiveNotifications }
}
