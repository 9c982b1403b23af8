import { screen, userEvent } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import {
  buildNotification,
  buildTask,
  getTimeInHours,
  SETTLEMENT_ID,
} from '../../dev/server/builders'
import { pressButton } from '../components/pressButton'
import { getCurrentRoute, renderApp } from '../support/renderApp'

const params = { settlementId: SETTLEMENT_ID }

it('opens on Sign in without a saved session', async () => {
  await renderApp({ user: null })

  expect(getCurrentRoute()?.name).toBe('SignIn')
})

it('opens the legal hub from the header while signed out', async () => {
  await renderApp({ user: null })

  await pressButton('Legal hub')

  expect(getCurrentRoute()?.name).toBe('LegalHub')
})

it('shows the unread count on the bell', async () => {
  await renderApp({ notifications: [buildNotification(), buildNotification()] })

  expect(await screen.findByRole('button', { name: 'Notifications, 2 unread' })).toBeVisible()
})

it('counts overdue and due-soon deadlines on the My deadlines tab', async () => {
  await renderApp({
    tasks: [-1, 20, 100].map((hourCount) => buildTask({ dueAt: getTimeInHours(hourCount) })),
  })

  expect(await screen.findByRole('tab', { name: 'My deadlines, 2' })).toBeVisible()
})

it('passes the settlement id to the selected tab', async () => {
  await renderApp({ route: ['Settlement', params] })

  await userEvent.press(await screen.findByRole('tab', { name: 'Documents' }))

  expect(getCurrentRoute()).toMatchObject({ name: 'Documents', params })
})

it('leaves the settlement from any tab with the back arrow', async () => {
  await renderApp({ route: ['Settlement', { ...params, screen: 'Tasks' }] })

  await pressButton('Back')

  expect(getCurrentRoute()?.name).toBe('Home')
})

it('opens a saved settlement under the offline banner after a restart with no network', async () => {
  const { setOnline, restartApp } = await renderApp({ route: ['Settlement', params] })
  await screen.findByRole('heading', { name: '14 Harbour View' })
  await setOnline(false)

  await restartApp()

  expect(screen.getByRole('heading', { name: '14 Harbour View' })).toBeVisible()
  expect(screen.getByText('Offline – showing saved data')).toBeVisible()
})

it('tells a screen reader when the app goes offline', async () => {
  const { setOnline } = await renderApp()
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear()

  await setOnline(false)

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Offline – showing saved data',
  )
})
