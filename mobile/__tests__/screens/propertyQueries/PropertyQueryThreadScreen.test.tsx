import { act, screen, userEvent, waitFor } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'

import type { PropertyQuery } from '@/types/api'

import {
  agent,
  buildPropertyQuery,
  buildQueryMessage,
  SETTLEMENT_ID,
  toPerson,
} from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { renderApp } from '../../support/renderApp'

const renderThread = async (overrides: Partial<PropertyQuery> = {}) => {
  const propertyQuery = buildPropertyQuery(overrides)
  const app = await renderApp({
    propertyQueries: [propertyQuery],
    queryMessages: [propertyQuery.lastMessage],
    route: ['PropertyQueryThread', { settlementId: SETTLEMENT_ID, queryId: propertyQuery.id }],
  })
  await screen.findByText(propertyQuery.lastMessage.body)
  return { ...app, propertyQuery }
}

const writeReply = (text: string) => userEvent.paste(screen.getByLabelText('Write a reply'), text)

const renderFailedReply = async () => {
  const app = await renderThread()
  app.server.timeOutNext('createQueryMessage')
  await writeReply('Thank you')
  await pressButton('Send')
  await screen.findByText('Not sent')
  return app
}

it('drops the header’s secondary lines while the keyboard is open', async () => {
  await renderThread({ permissions: { canReply: true, canResolve: false } })
  const settlementLink = await screen.findByRole('link', { name: /14 Harbour View/ })

  act(() =>
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 500, height: 300 } }),
  )

  expect(settlementLink).not.toBeOnTheScreen()
  expect(screen.queryByText(/can resolve this/)).not.toBeOnTheScreen()
})

it('shows another member’s reply live, with their role', async () => {
  const { server, propertyQuery } = await renderThread()

  server.records.queryMessages.unshift(
    buildQueryMessage({
      queryId: propertyQuery.id,
      author: toPerson(agent),
      body: 'Yes, it stays.',
    }),
  )
  act(() => server.emitChange('Query', propertyQuery))

  expect(await screen.findByText('Yes, it stays.')).toBeOnTheScreen()
  expect(screen.getByText('Jack · Agent')).toBeOnTheScreen()
})

it('tells a screen reader that a message is the user’s own', async () => {
  await renderThread()

  expect(screen.getByLabelText(/^You, The shed was/)).toBeOnTheScreen()
})

describe('composer', () => {
  it('sends the trimmed reply and clears the field', async () => {
    const { server } = await renderThread()
    await writeReply(' Thank you\n')

    await pressButton('Send')

    await waitFor(() => expect(server.records.queryMessages[0].body).toBe('Thank you'))
    expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('')
  })

  it('accepts 2,000 emoji', async () => {
    await renderThread()

    await writeReply('🏠'.repeat(2000))

    expect(screen.getByText('2,000 / 2,000')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled()
  })

  it('refuses 2,001 characters and names the limit', async () => {
    await renderThread()

    await writeReply('a'.repeat(2001))

    expect(screen.getByText('Use 2,000 characters or fewer')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
  })

  it('keeps a draft through a restart', async () => {
    const { restartApp } = await renderThread()
    await writeReply('Thank you')

    await restartApp()

    expect(await screen.findByDisplayValue('Thank you')).toBeOnTheScreen()
  })

  it('queues a reply offline, and says when it will be sent', async () => {
    const { setOnline } = await renderThread()
    await setOnline(false)
    await writeReply('Thank you')

    await pressButton('Send')

    expect(screen.getByLabelText('You, Thank you, Sends when you’re back online')).toBeOnTheScreen()
  })

  it('is absent from a read-only thread', async () => {
    await renderThread({ permissions: { canReply: false, canResolve: false } })

    expect(screen.getByText('This settlement is cancelled, so you can’t reply.')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Write a reply')).not.toBeOnTheScreen()
  })
})

describe('failed reply', () => {
  it('is retried under the same id', async () => {
    const { server } = await renderFailedReply()

    await pressButton('Retry message')

    await waitFor(() => expect(server.records.queryMessages).toHaveLength(2))
    const [firstAttempt, secondAttempt] = server.listRequests('createQueryMessage')
    expect(secondAttempt.body).toEqual(firstAttempt.body)
  })

  it('shows once, as sent, when only its response was lost', async () => {
    const { server, propertyQuery } = await renderFailedReply()

    const [{ body }] = server.listRequests('createQueryMessage')
    server.records.queryMessages.unshift(buildQueryMessage({ queryId: propertyQuery.id, ...body }))
    act(() => server.emitChange('Query', propertyQuery))

    await waitFor(() => expect(screen.queryByText('Not sent')).not.toBeOnTheScreen())
    expect(screen.getAllByText('Thank you')).toHaveLength(1)
  })

  it('is discarded after confirmation', async () => {
    await renderFailedReply()
    await pressButton('Discard message')

    await pressButton('Discard')

    await waitFor(() => expect(screen.queryByText('Thank you')).not.toBeOnTheScreen())
  })
})

describe('resolution', () => {
  it.each([
    ['Resolve', false, 'Reopen'],
    ['Reopen', true, 'Resolve'],
  ])('"%s" changes the query’s status', async (buttonName, resolved, nextButtonName) => {
    const { server } = await renderThread({ resolved })

    await pressButton(buttonName)

    await screen.findByRole('button', { name: nextButtonName })
    expect(server.records.propertyQueries[0].resolved).toBe(!resolved)
  })

  it('says who can resolve to a member who cannot', async () => {
    await renderThread({ permissions: { canReply: true, canResolve: false } })

    expect(screen.getByText('The buyer or whoever asked can resolve this.')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Resolve' })).not.toBeOnTheScreen()
  })
})
