import { act, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'

import { fillField } from '../../components/fillField'
import { pressButton } from '../../components/pressButton'
import { renderApp } from '../../support/renderApp'

const submitCredentials = async (email = 'erin@keyday.test') => {
  await fillField('Email', email)
  await fillField('Password', 'blue door garden')
  await pressButton('Sign in')
}

it('signs in with an email that has capitals and surrounding spaces', async () => {
  await renderApp({ user: null })

  await submitCredentials(' Erin@Keyday.test ')

  expect(await screen.findByRole('button', { name: 'Account' })).toBeOnTheScreen()
})

it('names each empty field and sends nothing', async () => {
  const { server } = await renderApp({ user: null })

  await pressButton('Sign in')

  expect(await screen.findByRole('alert', { name: 'Enter your email address' })).toBeOnTheScreen()
  expect(screen.getByRole('alert', { name: 'Enter your password' })).toBeOnTheScreen()
  expect(server.listRequests('logIn')).toEqual([])
})

it.each([
  [401, 'INVALID_CREDENTIALS', 'Wrong email or password.'],
  [429, 'RATE_LIMITED', 'Too many failed sign-ins for this email. Try again in 9 minutes.'],
] as const)('shows a %i %s and keeps the input', async (status, code, message) => {
  const { server } = await renderApp({ user: null })
  server.refuseNext('logIn', status, { code, message })

  await submitCredentials()

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen()
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('blue door garden')
})

it('accepts an unchanged second attempt after a refusal', async () => {
  const { server } = await renderApp({ user: null })
  server.refuseNext('logIn', 429, { code: 'RATE_LIMITED', message: 'Too many failed sign-ins.' })
  await submitCredentials()
  await screen.findByRole('alert')

  await pressButton('Sign in')

  expect(await screen.findByRole('button', { name: 'Account' })).toBeOnTheScreen()
})

it('signs in from the retry toast after a timeout', async () => {
  const { server } = await renderApp({ user: null })
  server.timeOutNext('logIn')
  await submitCredentials()

  await pressButton('Retry')

  expect(await screen.findByRole('button', { name: 'Account' })).toBeOnTheScreen()
})

it('marks its fields for the email keyboard and password managers', async () => {
  await renderApp({ user: null })

  expect(screen.getByLabelText('Email').props).toMatchObject({
    inputMode: 'email',
    autoCapitalize: 'none',
    textContentType: 'username',
  })
  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password')
})

it('hides the hero and keeps one submit button while the keyboard is visible', async () => {
  await renderApp({ user: null })

  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 508, height: 336 } }),
  )

  expect(screen.queryByText(/from offer to keys/)).not.toBeOnTheScreen()
  expect(screen.getAllByRole('button', { name: 'Sign in' })).toHaveLength(1)
})
