import { screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { adviser, buildSettlement, buyer, getStageId, lawyer } from '../../../dev/server/builders'
import { fillField } from '../../components/fillField'
import { pressButton } from '../../components/pressButton'
import { getCurrentRoute } from '../../support/renderApp'
import { renderStage } from './renderStage'

const stagesBeforeRelease = {
  ...Object.fromEntries(buildSettlement().stages.map(({ key }) => [key, { status: 'Complete' }])),
  Inspection: { status: 'InProgress' },
  FundsReleased: { status: 'Pending' },
} as const

const blockStage = async (reason: string) => {
  await pressButton('Mark as blocked')
  await fillField('Reason', reason)
  await pressButton('Mark as blocked')
}

it('starts a stage', async () => {
  const { getSavedStage } = await renderStage('TitleSearch')

  await pressButton('Start stage')

  await waitFor(() => expect(getSavedStage()?.status).toBe('InProgress'))
})

it('sets a started stage back to Pending', async () => {
  const stages = { TitleSearch: { status: 'InProgress' } } as const
  const { getSavedStage } = await renderStage('TitleSearch', { stages })

  await pressButton('Back to Pending')

  await waitFor(() => expect(getSavedStage()?.status).toBe('Pending'))
})

it('offers no return to Pending once a later stage is Complete', async () => {
  await renderStage('Inspection', { stages: stagesBeforeRelease })

  expect(screen.queryByRole('button', { name: 'Back to Pending' })).toBeNull()
})

it('announces a started stage to screen readers', async () => {
  await renderStage('Inspection')

  await pressButton('Start stage')

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Inspection is in progress',
  )
})

it('completes a stage with a haptic tick', async () => {
  const { gateways, getSavedStage } = await renderStage('PreApproval')

  await pressButton('Mark as complete')

  await waitFor(() => expect(getSavedStage()?.status).toBe('Complete'))
  expect(gateways.device.hapticCount).toBe(1)
})

it('blocks a stage with a reason', async () => {
  const { getSavedStage } = await renderStage('TitleSearch')

  await blockStage('No map yet')

  await waitFor(() =>
    expect(getSavedStage()).toMatchObject({ status: 'Blocked', blockedReason: 'No map yet' }),
  )
})

it('refuses a blocked reason of four characters', async () => {
  await renderStage('TitleSearch')

  await blockStage(' Bank ')

  expect(await screen.findByRole('alert', { name: 'Use at least 5 characters' })).toBeOnTheScreen()
})

it('reopens a Complete stage after confirmation', async () => {
  const { getSavedStage } = await renderStage('PreApproval', {
    stages: { PreApproval: { status: 'Complete' } },
  })

  await pressButton('Reopen stage')
  await pressButton('Reopen')

  await waitFor(() => expect(getSavedStage()?.status).toBe('InProgress'))
})

it('refuses to complete a stage after a Pending one, and names who can complete that', async () => {
  const stages = { PreApproval: { editorIds: [adviser.id, buyer.id] } }
  const { getSavedStage } = await renderStage('TitleSearch', { stages }, { user: lawyer })

  await pressButton('Mark as complete')

  expect(screen.getByText('Complete earlier stages first')).toBeOnTheScreen()
  expect(
    screen.getByText('Pre-approval has not started. Erin or Tom can complete it.'),
  ).toBeOnTheScreen()
  expect(getSavedStage()?.status).toBe('Pending')
})

it('opens the Pending stage from the ordering message', async () => {
  await renderStage('TitleSearch')
  await pressButton('Mark as complete')

  await pressButton('Open Pre-approval')

  expect(getCurrentRoute()?.params).toMatchObject({ stageId: getStageId('PreApproval') })
})

it('lists the unfinished stages before the funds are released', async () => {
  const { getSavedStage } = await renderStage('FundsReleased', { stages: stagesBeforeRelease })

  await pressButton('Mark as complete')

  expect(screen.getByText(/not finished:\s• Inspection \(In Progress\)$/)).toBeOnTheScreen()
  expect(getSavedStage()?.status).toBe('Pending')
})

it('opens the Settled home once the release of funds is confirmed', async () => {
  await renderStage('FundsReleased', { stages: stagesBeforeRelease })
  await pressButton('Mark as complete')

  await pressButton('Yes, mark as settled')

  expect(await screen.findByRole('heading', { name: 'It’s key day!' })).toBeOnTheScreen()
})

it.each([
  ['', 'No mortgage needed'],
  ['Gift from parents', 'Gift from parents\nNo mortgage needed'],
])(
  'completes a loan stage without a mortgage, extending the note %j',
  async (note, expectedNote) => {
    const { getSavedStage } = await renderStage('PreApproval', {
      stages: { PreApproval: { note } },
    })

    await pressButton(/^No mortgage needed/)

    await waitFor(() =>
      expect(getSavedStage()).toMatchObject({ status: 'Complete', note: expectedNote }),
    )
  },
)

it('offers "No mortgage needed" on no other stage', async () => {
  await renderStage('DepositPaid')

  expect(screen.queryByText('No mortgage needed')).not.toBeOnTheScreen()
})

it('says who can act in place of the actions that the user lacks', async () => {
  const permissions = { canEdit: false, canSetDueDate: false }
  const stages = { PreApproval: { permissions, editorIds: [adviser.id, buyer.id] } }

  await renderStage('PreApproval', { stages }, { user: lawyer })

  expect(screen.getByText('Erin or Tom can update this stage')).toBeOnTheScreen()
  expect(screen.getByText('Erin can set the date')).toBeOnTheScreen()
  expect(
    screen.queryByRole('button', { name: /^(Mark as|No mortgage|Add note|Set due)/ }),
  ).not.toBeOnTheScreen()
})

it('marks an offline change as waiting, and syncs it on reconnect', async () => {
  const { setOnline, getSavedStage } = await renderStage('PreApproval')
  await setOnline(false)

  await pressButton('Mark as complete')
  await screen.findByText('Will sync when you’re online')
  await setOnline(true)

  await waitFor(() => expect(getSavedStage()?.status).toBe('Complete'))
})

describe('a release of funds offline', () => {
  beforeEach(async () => {
    const { setOnline } = await renderStage('FundsReleased', { stages: stagesBeforeRelease })
    await setOnline(false)
    await pressButton('Mark as complete')
  })

  it('does not promise that members are told', () => {
    expect(
      screen.getByText(/as settled\. Members won’t know until this has synced/),
    ).toBeOnTheScreen()
  })

  it('says afterwards that members do not know yet', async () => {
    await pressButton('Yes, mark as settled')

    expect(await screen.findByText('Members won’t know until this has synced.')).toBeOnTheScreen()
  })
})
