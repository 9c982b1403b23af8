import { screen, waitFor } from '@testing-library/react-native'

import { fillField } from '../../components/fillField'
import { pressButton } from '../../components/pressButton'
import { getCurrentRoute, renderApp } from '../../support/renderApp'

const submitPasswords = async (newPassword = 'red gate orchard') => {
  await fillField('Current password', 'blue door garden')
  await fillField('New password', newPassword)
  await pressButton('Change password')
}

it('changes the password and closes', async () => {
  const { server } = await renderApp({ route: ['ChangePassword'] })

  await submitPasswords()

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'))
  expect(server.listRequests('changePassword')[0].body).toEqual({
    submissionId: expect.any(String),
    revision: 1,
    currentPassword: 'blue door garden',
    newPassword: 'red gate orchard',
  })
})

it('rejects a short new password', async () => {
  await renderApp({ route: ['ChangePassword'] })

  await submitPasswords('short')

  expect(await screen.findByRole('alert', { name: 'Use at least 8 characters' })).toBeOnTheScreen()
})

it('keeps the new password when the current one is wrong', async () => {
  const { server } = await renderApp({ route: ['ChangePassword'] })
  server.refuseNext('changePassword', 403, { code: 'WRONG_PASSWORD', message: 'Wrong password.' })

  await submitPasswords()

  expect(await screen.findByRole('alert', { name: 'Wrong password.' })).toBeOnTheScreen()
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('red gate orchard')
})

it('offers a reset for the account’s email', async () => {
  await renderApp({ route: ['ChangePassword'] })
  await fillField('Current password', 'a wrong guess')

  await pressButton('Forgot password?')

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('erin@keyday.test')
})

it('disables the change while offline', async () => {
  const { setOnline } = await renderApp({ route: ['ChangePassword'] })

  await setOnline(false)

  expect(screen.getByRole('button', { name: 'Change password' })).toBeDisabled()
})
