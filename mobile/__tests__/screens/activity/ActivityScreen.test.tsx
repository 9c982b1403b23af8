import { screen } from '@testing-library/react-native'

import { buildActivityEvent, getStageId, SETTLEMENT_ID } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { selectRadio } from '../../components/selectionControls'
import { failOperation } from '../../support/failOperation'
import { getCurrentRoute, renderApp } from '../../support/renderApp'

const taskEvent = buildActivityEvent()
const stageEvent = buildActivityEvent({
  kind: 'Stage',
  type: 'StageBlocked',
  refId: getStageId('TitleSearch'),
  summary: 'Priya marked a stage as blocked',
  title: 'Title search',
  note: 'Waiting for the map',
})

const renderActivity = async () => {
  const app = await renderApp({
    activity: [stageEvent, taskEvent],
    route: ['Settlement', { settlementId: SETTLEMENT_ID, screen: 'Activity' }],
  })
  await screen.findByText(taskEvent.summary)
  return app
}

it('opens the record of an event that names its actor, record and reason', async () => {
  await renderActivity()

  await pressButton(/^Priya marked a stage as blocked, Title search, “Waiting for the map”/)

  expect(getCurrentRoute()).toMatchObject({
    name: 'StageDetail',
    params: { stageId: stageEvent.refId },
  })
})

it('filters the feed by kind', async () => {
  await renderActivity()

  await selectRadio('Stages')

  expect(await screen.findByText(stageEvent.summary)).toBeVisible()
  expect(screen.queryByText(taskEvent.summary)).toBeNull()
})

it('returns to the whole feed from a filter without results', async () => {
  await renderActivity()
  await selectRadio('Queries')

  await pressButton('Show all activity')

  expect(await screen.findByText(taskEvent.summary)).toBeVisible()
})

it('offers Retry when a filter fails to load', async () => {
  const { server } = await renderActivity()
  failOperation(server, 'listActivity')

  await selectRadio('Stages')

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible()
})

it('stays readable after a restart offline', async () => {
  const { setOnline, restartApp } = await renderActivity()
  await setOnline(false)

  await restartApp()

  expect(await screen.findByText(taskEvent.summary)).toBeVisible()
})

it('filters the saved feed offline', async () => {
  const { setOnline } = await renderActivity()
  await setOnline(false)

  await selectRadio('Stages')

  expect(await screen.findByText(stageEvent.summary)).toBeVisible()
  expect(screen.queryByText(taskEvent.summary)).toBeNull()
})
