import { screen, userEvent } from '@testing-library/react-native'

import { lawyer, SETTLEMENT_ID, toPerson } from '../../../dev/server/builders'
import { fillField } from '../../components/fillField'
import { pressButton } from '../../components/pressButton'
import { actAndFlush } from '../../support/actAndFlush'
import { getCurrentRoute, navigateTo, renderApp } from '../../support/renderApp'

const confirmDeletion = async (password: string) => {
  await pressButton('Continue to delete')
  await fillField('Password', password)
  await pressButton('Delete my account')
}

const renderPreview = async (outcome: 'Deleted' | 'Transferred' | 'Left') => {
  const newOwner = outcome === 'Transferred' ? toPerson(lawyer) : null
  const settlements = [{ id: SETTLEMENT_ID, address: '8 Mill Lane', outcome, newOwner }]
  await renderApp({ deletionPreview: { settlements }, route: ['DeleteAccount'] })
}

it.each([
  ['Deleted', ['What goes', '8 Mill Lane', 'What stays']],
  ['Transferred', ['What goes', 'What stays', '8 Mill Lane']],
  ['Left', ['What goes', 'What stays', '8 Mill Lane']],
] as const)('lists a settlement with outcome %s in its section', async (outcome, expectedTexts) => {
  await renderPreview(outcome)

  const elements = await screen.findAllByText(/^(What goes|What stays|8 Mill Lane)$/)

  expect(elements.map((element) => element.props.children)).toEqual(expectedTexts)
})

it('names the next owner of a transferred settlement', async () => {
  await renderPreview('Transferred')

  expect(await screen.findByText(/^Priya Nair becomes the owner/)).toBeOnTheScreen()
})

it('deletes the account and returns to Sign in', async () => {
  const { server } = await renderApp({ route: ['DeleteAccount'] })

  await confirmDeletion('blue door garden')

  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen()
  expect(getCurrentRoute()?.name).toBe('SignIn')
  expect(server.listRequests('deleteAccount')[0].body).toEqual({
    password: 'blue door garden',
    removePersonalDocuments: false,
  })
})

it('asks for the removal of personal documents once that is switched on', async () => {
  const deletionPreview = { settlements: [], personalDocumentCount: 2 }
  const { server } = await renderApp({ deletionPreview, route: ['DeleteAccount'] })
  await userEvent.press(await screen.findByRole('switch', { name: /^Also delete my 2 personal/ }))

  await confirmDeletion('blue door garden')

  await screen.findByText('Your account has been deleted')
  expect(server.listRequests('deleteAccount')[0].body.removePersonalDocuments).toBe(true)
})

it('sends nothing without a password', async () => {
  const { server } = await renderApp({ route: ['DeleteAccount'] })

  await confirmDeletion('')

  expect(await screen.findByRole('alert', { name: 'Enter your password' })).toBeOnTheScreen()
  expect(server.listRequests('deleteAccount')).toEqual([])
})

it('stays signed in after a wrong password', async () => {
  const { server } = await renderApp({ route: ['DeleteAccount'] })
  server.refuseNext('deleteAccount', 403, { code: 'WRONG_PASSWORD', message: 'Wrong password.' })

  await confirmDeletion('a wrong guess')

  expect(await screen.findByRole('alert', { name: 'Wrong password.' })).toBeOnTheScreen()
  expect(getCurrentRoute()?.name).toBe('DeleteAccount')
})

it('offers deletion only once the preview has loaded after a reconnect', async () => {
  const { setOnline } = await renderApp()
  await setOnline(false)
  await navigateTo('DeleteAccount')
  await screen.findByText('You can delete your account when you’re back online.')

  await setOnline(true)

  expect(await screen.findByRole('button', { name: 'Continue to delete' })).toBeEnabled()
})

describe('after a deletion that got no response', () => {
  const loseResponse = async () => {
    const { server } = await renderApp({ route: ['DeleteAccount'] })
    server.timeOutNext('deleteAccount')
    await confirmDeletion('blue door garden')
    await screen.findByRole('button', { name: 'Retry' })
    return server
  }

  it('ends a Retry that finds no session as a success', async () => {
    const server = await loseResponse()
    server.records.sessions = []

    await pressButton('Retry')

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen()
  })

  it('confirms the deletion when the server closes the session', async () => {
    const server = await loseResponse()

    await actAndFlush(() => server.endSessions())

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen()
  })
})

it('does not report a deletion if the session had ended before the first attempt', async () => {
  const { server } = await renderApp({ route: ['DeleteAccount'] })
  await pressButton('Continue to delete')
  await fillField('Password', 'blue door garden')
  server.records.sessions = []

  await pressButton('Delete my account')

  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen()
})
