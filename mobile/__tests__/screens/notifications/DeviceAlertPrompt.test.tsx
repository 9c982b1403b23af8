import { screen } from '@testing-library/react-native'

import { adviser, buildTask, SETTLEMENT_ID, toPerson } from '../../../dev/server/builders'
import { buildConsentOptions, buildDeadlineAlert, toScheduledAlert } from '../../alerts/builders'
import { flushAlerts, renderLiveApp } from '../../alerts/liveApp'
import { pressButton } from '../../components/pressButton'
import type { DeviceOptions } from '../../support/testDevice'

const renderTasks = (options?: DeviceOptions) =>
  renderLiveApp({
    tasks: [buildTask()],
    scheduledAlerts: [toScheduledAlert([buildDeadlineAlert()])],
    ...options,
    route: ['Settlement', { settlementId: SETTLEMENT_ID, screen: 'Tasks' }],
  })

const queryPrompt = () => screen.queryByText('Never miss a deadline')

it('explains alerts beside the user’s first deadline, before any system prompt', async () => {
  const { push } = await renderTasks()

  expect(queryPrompt()).toBeVisible()
  expect(push.permission).toBe('undetermined')
})

it('is absent beside other members’ deadlines', async () => {
  await renderTasks({ tasks: [buildTask({ assignee: toPerson(adviser) })] })

  expect(queryPrompt()).toBeNull()
})

it('schedules the alerts once accepted', async () => {
  const { push } = await renderTasks()

  await pressButton('Turn on alerts')
  await flushAlerts()

  expect(push.scheduledAlerts).toHaveLength(1)
  expect(queryPrompt()).toBeNull()
})

it('stays dismissed after a restart', async () => {
  const { restartApp } = await renderTasks()
  await pressButton('Not now')

  await restartApp()
  await flushAlerts()

  expect(queryPrompt()).toBeNull()
})

it('asks again on a new phone of an account that has opted in', async () => {
  await renderTasks(buildConsentOptions('undetermined', true))

  expect(queryPrompt()).toBeVisible()
})

it('is absent once the permission is denied', async () => {
  await renderTasks(buildConsentOptions('denied', false))

  expect(queryPrompt()).toBeNull()
})
