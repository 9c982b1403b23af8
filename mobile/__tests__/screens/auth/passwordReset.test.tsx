import { screen } from '@testing-library/react-native'

import { fillField } from '../../components/fillField'
import { pressButton } from '../../components/pressButton'
import { getCurrentRoute, navigateTo, renderApp } from '../../support/renderApp'

const TOKEN = '3f9a0c7e'.repeat(5)
const PASSWORD = 'blue door garden'
const tokenRefusal = { code: 'RESET_TOKEN_INVALID', message: 'This code has expired.' } as const

const submitNewPassword = async () => {
  await fillField('New password', PASSWORD)
  await pressButton('Save new password')
}

it('requests a reset for the email typed on Sign in', async () => {
  const { server } = await renderApp({ user: null })
  await fillField('Email', 'erin@keyday.test')
  await pressButton('Forgot password?')

  await pressButton('Send reset email')

  expect(await screen.findByText(/^If erin@keyday.test has an account/)).toBeOnTheScreen()
  expect(server.listRequests('requestPasswordReset')[0].body).toEqual({ email: 'erin@keyday.test' })
})

it('shows the rate limit on reset emails', async () => {
  const { server } = await renderApp({
    user: null,
    route: ['ForgotPassword', { email: 'erin@keyday.test' }],
  })
  const message = 'Too many reset emails for this address. Try again in 12 minutes.'
  server.refuseNext('requestPasswordReset', 429, { code: 'RATE_LIMITED', message })

  await pressButton('Send reset email')

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen()
})

it('resets with a pasted link and returns to Sign in', async () => {
  const { server } = await renderApp({ user: null, route: ['ForgotPassword'] })
  await pressButton('I already have a code')
  await fillField('Reset code', `keyday://reset-password?token=${TOKEN}`)

  await submitNewPassword()

  expect(await screen.findByText('Password changed')).toBeOnTheScreen()
  expect(getCurrentRoute()?.name).toBe('SignIn')
  expect(server.listRequests('confirmPasswordReset')[0].body).toEqual({
    submissionId: expect.any(String),
    revision: 1,
    token: TOKEN,
    password: PASSWORD,
  })
})

it('uses the token of a link that opens while the empty code field is shown', async () => {
  const { server } = await renderApp({ user: null, route: ['ResetPassword'] })
  await navigateTo('ResetPassword', { token: TOKEN })

  await submitNewPassword()

  await screen.findByText('Password changed')
  expect(server.listRequests('confirmPasswordReset')[0].body).toMatchObject({ token: TOKEN })
})

describe('after the token of a link is refused', () => {
  const renderRefusedLink = async () => {
    const app = await renderApp({ user: null, route: ['ResetPassword', { token: 'expired' }] })
    app.server.refuseNext('confirmPasswordReset', 400, tokenRefusal)
    await submitNewPassword()
    await screen.findByRole('alert', { name: tokenRefusal.message })
    return app
  }

  it('accepts a pasted code with the password already typed', async () => {
    const { server } = await renderRefusedLink()

    await fillField('Reset code', TOKEN)
    await pressButton('Save new password')

    await screen.findByText('Password changed')
    expect(server.listRequests('confirmPasswordReset')[1].body).toEqual({
      submissionId: expect.any(String),
      revision: 2,
      token: TOKEN,
      password: PASSWORD,
    })
  })

  it('offers a new code', async () => {
    await renderRefusedLink()

    await pressButton('Get a new code')

    expect(getCurrentRoute()?.name).toBe('ForgotPassword')
  })
})
