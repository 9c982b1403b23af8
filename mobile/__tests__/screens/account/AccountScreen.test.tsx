import { screen } from '@testing-library/react-native'

import { fillField } from '../../components/fillField'
import { pressButton } from '../../components/pressButton'
import { getCurrentRoute, renderApp } from '../../support/renderApp'

const editName = async (displayName: string) => {
  await pressButton('Edit your name')
  await fillField('Your name', displayName)
}

it('shows the name, email and app version', async () => {
  const { gateways } = await renderApp({ route: ['Account'] })

  expect(screen.getByText('Erin Byrne')).toBeOnTheScreen()
  expect(screen.getByText('erin@keyday.test')).toBeOnTheScreen()
  expect(screen.getByText(`Keyday version ${gateways.device.appVersion}`)).toBeOnTheScreen()
})

it.each([
  ['NotificationSettings', /^Notification settings,/],
  ['ChangePassword', /^Change password,/],
  ['PrivacyCentre', /^Privacy centre,/],
  ['LegalHub', /^Legal hub,/],
])('links to %s', async (routeName, buttonName) => {
  await renderApp({ route: ['Account'] })

  await pressButton(buttonName)

  expect(getCurrentRoute()?.name).toBe(routeName)
})

it('signs out', async () => {
  await renderApp({ route: ['Account'] })

  await pressButton('Sign out')

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen()
})

it('shows a saved name', async () => {
  await renderApp({ route: ['Account'] })
  await editName('Erin Walsh')

  await pressButton('Save')

  expect(await screen.findByText('Erin Walsh')).toBeOnTheScreen()
})

it.each([
  ['Enter your name', '  '],
  ['Use 80 characters or fewer', 'a'.repeat(81)],
])('rejects an invalid name with "%s"', async (expectedError, displayName) => {
  await renderApp({ route: ['Account'] })
  await editName(displayName)

  await pressButton('Save')

  expect(await screen.findByRole('alert', { name: expectedError })).toBeOnTheScreen()
})

it('keeps the typed name after a failed save', async () => {
  const { server } = await renderApp({ route: ['Account'] })
  server.timeOutNext('updateUser')
  await editName('Erin Walsh')

  await pressButton('Save')

  expect(await screen.findByText('This is taking too long')).toBeOnTheScreen()
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Erin Walsh')
})

it('asks before discarding a typed name', async () => {
  await renderApp({ route: ['Account'] })
  await editName('Erin Walsh')

  await pressButton('Close')

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})

it('explains that the name cannot be edited offline', async () => {
  const { setOnline } = await renderApp({ route: ['Account'] })
  await setOnline(false)

  await pressButton('Edit your name')

  expect(await screen.findByText('You can do this when you’re back online.')).toBeOnTheScreen()
  expect(screen.queryByLabelText('Your name')).not.toBeOnTheScreen()
})
