import { screen } from '@testing-library/react-native'

import { logError } from '@/utils/logger'

import { pressButton } from '../components/pressButton'
import { getCurrentRoute, renderApp } from '../support/renderApp'

jest.mock('@/screens/account/AccountScreen', () => ({
  AccountScreen: () => {
    throw new Error('Rendering failed')
  },
}))

const renderCrashedApp = async () => {
  await renderApp({ route: ['Account'] })
  // React reports each error that a boundary catches.
  jest.mocked(console.error).mockClear()
}

it('shows the crash screen and logs the error when a screen fails to render', async () => {
  await renderCrashedApp()

  expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen()
  expect(logError).toHaveBeenCalledWith('Rendering failed', expect.any(Error))
})

it('restarts on Home, still signed in', async () => {
  await renderCrashedApp()

  await pressButton('Restart Keyday')

  expect(await screen.findByRole('button', { name: 'Account' })).toBeOnTheScreen()
  expect(getCurrentRoute()?.name).toBe('Home')
})

it('opens the legal hub from the crash screen', async () => {
  await renderCrashedApp()

  await pressButton('Legal hub')

  expect(getCurrentRoute()?.name).toBe('LegalHub')
})
