import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { SETTLEMENT_ID } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { renderApp } from '../../support/renderApp'

const renderForm = () => renderApp({ route: ['NewPropertyQuery', { settlementId: SETTLEMENT_ID }] })

const fillForm = async () => {
  await userEvent.paste(await screen.findByLabelText('Question'), 'How old is the boiler?')
  await userEvent.paste(screen.getByLabelText('Details'), 'The survey gives no date.')
}

it('says that all members will see the query', async () => {
  await renderForm()

  expect(await screen.findByText(/^All members can see this query/)).toBeOnTheScreen()
})

it('opens the thread of the posted query', async () => {
  await renderForm()
  await fillForm()

  await pressButton('Post query')

  await screen.findByLabelText('Write a reply')
  expect(await screen.findByText('The survey gives no date.')).toBeOnTheScreen()
})

it('names each missing value beside its field', async () => {
  await renderForm()

  await pressButton('Post query')

  expect(await screen.findByText('Write your question')).toBeOnTheScreen()
  expect(screen.getByText('Add a few details')).toBeOnTheScreen()
})

it('keeps the text after a failure', async () => {
  const { server } = await renderForm()
  server.timeOutNext('createPropertyQuery')
  await fillForm()

  await pressButton('Post query')

  await screen.findByRole('button', { name: 'Retry' })
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('The survey gives no date.')
})

it('disables posting offline', async () => {
  const { setOnline } = await renderForm()

  await setOnline(false)

  expect(await screen.findByRole('button', { name: 'Post query' })).toBeDisabled()
})

it('keeps the text after a restart', async () => {
  const { restartApp } = await renderForm()
  await fillForm()

  await restartApp()

  expect(await screen.findByDisplayValue('How old is the boiler?')).toBeOnTheScreen()
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('The survey gives no date.')
})

it.each([
  ['posted', ['Post query']],
  ['discarded', ['Back', 'Discard']],
])('removes the draft once it is %s', async (_outcome, buttonNames) => {
  const { gateways } = await renderForm()
  await fillForm()

  for (const name of buttonNames) await pressButton(name)

  await waitFor(async () =>
    expect(await gateways.storage.getAllKeys()).not.toContainEqual(
      expect.stringContaining('draft'),
    ),
  )
})

it('posts one query when its draft is posted again after a lost response and a restart', async () => {
  const { server, restartApp } = await renderForm()
  await fillForm()
  server.loseNextResponse('createPropertyQuery')
  await pressButton('Post query')
  await screen.findByRole('button', { name: 'Retry' })
  await restartApp()
  await screen.findByDisplayValue('How old is the boiler?')

  await pressButton('Post query')

  await screen.findByText('Resolve')
  expect(server.records.propertyQueries).toHaveLength(1)
})
