import { FakePushGateway } from '../../dev/FakePushGateway'
import { alert } from './alertFixture'

it('delivers a scheduled alert only when it is fired', async () => {
  const push = new FakePushGateway()
  await push.register()
  await push.schedule(alert)
  expect(push.deliveredAlerts).toEqual([])

  push.fireAlert(alert.id)

  expect(push.deliveredAlerts).toEqual([alert])
  expect(await push.listScheduledIds()).toEqual([])
})

it('delivers nothing after the permission prompt is denied', async () => {
  const push = new FakePushGateway()
  push.promptResult = 'denied'
  await push.register()

  await push.schedule({ ...alert, sendAt: null })

  expect(push.deliveredAlerts).toEqual([])
})

it('reports a tap made before any subscription to the first subscriber only', () => {
  const push = new FakePushGateway()
  const [firstHandler, secondHandler] = [jest.fn(), jest.fn()]
  push.openAlert(alert)

  push.onReceive(firstHandler)
  push.onReceive(secondHandler)

  expect(firstHandler.mock.calls).toEqual([[{ alert, interaction: 'opened' }]])
  expect(secondHandler).not.toHaveBeenCalled()
})
