import { screen } from '@testing-library/react-native'

import { buildTextRules } from '@/utils/validation'

import { buyer } from '../../../dev/server/builders'
import { fillField } from '../../components/fillField'
import { pressButton } from '../../components/pressButton'
import { getCurrentRoute, renderApp } from '../../support/renderApp'

const requestChange = async (email: string) => {
  await renderApp({ route: ['Account'] })
  await pressButton(/^Change email/)
  await fillField('New email', email)
  await fillField('Password', 'blue door garden')
  await pressButton('Send confirmation')
}

it('refuses the current address as the new one', async () => {
  await requestChange(`\u200b${buyer.email.toUpperCase()}`)

  expect(await screen.findByText('This is already your email address')).toBeOnTheScreen()
})

it('resends the confirmation from the notice', async () => {
  await requestChange('erin@example.com')
  await screen.findByRole('heading', { name: 'Check your email' })
  await pressButton('Back')

  await pressButton('Resend confirmation email')

  expect(await screen.findByText('The email is on its way')).toBeOnTheScreen()
})

it('returns to Account without a notice when the change is cancelled', async () => {
  await requestChange('erin@example.com')

  await pressButton('Cancel this change')

  expect(await screen.findByText('Your email is unchanged')).toBeOnTheScreen()
  expect(getCurrentRoute()?.name).toBe('Account')
  expect(screen.queryByText('Confirm your new email')).toBeNull()
})

it('treats text of only invisible characters as empty', () => {
  const { validate } = buildTextRules({ requiredMessage: 'Enter your name' })

  expect(validate('\u200b \u3164')).toBe('Enter your name')
})
