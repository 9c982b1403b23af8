import { screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { navigationRef } from '@/navigation/rootNavigation'
import { parseAppLink } from '@/utils/appLinks'

import { createId, SETTLEMENT_ID } from '../../dev/server/builders'
import { fillField } from '../components/fillField'
import { pressButton } from '../components/pressButton'
import { actAndFlush } from '../support/actAndFlush'
import { getCurrentRoute, renderApp } from '../support/renderApp'

const BASE_URL = 'https://keyday.test/open'
const TASK_ID = createId()
const TASK_LINK = `${BASE_URL}/record#refKind=Task&settlementId=${SETTLEMENT_ID}&refId=${TASK_ID}`
const JOIN_LINK = `${BASE_URL}/join#code=K7M4XP`
const RESET_LINK = `${BASE_URL}/reset-password#token=abc`

const listRouteNames = () => navigationRef.getRootState()?.routes.map(({ name }) => name)

const launchWithLink = (url: string, options = {}) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url)
  return renderApp(options)
}

const receiveLink = (url: string) =>
  actAndFlush(() =>
    jest.mocked(Linking.addEventListener).mock.calls.forEach(([, listener]) => listener({ url })),
  )

const signIn = async () => {
  await fillField('Email', 'erin@keyday.test')
  await fillField('Password', 'blue door garden')
  await pressButton('Sign in')
}

beforeEach(() => jest.mocked(Linking.addEventListener).mockClear())

describe('parseAppLink', () => {
  it.each([
    JOIN_LINK,
    'keyday://join?code=K7M4XP',
    `${BASE_URL}/join/?utm_source=mail#code=K7M4XP`,
  ])('reads the parameters of %s', (url) => {
    expect(parseAppLink(url)).toEqual({ path: 'join', code: 'K7M4XP' })
  })

  it.each(['keyday://', 'keyday://unknown?code=K7M4XP', 'exp://127.0.0.1:8081'])(
    'ignores %s',
    (url) => {
      expect(parseAppLink(url)).toBeNull()
    },
  )

  it.each([
    TASK_LINK.slice(0, -1),
    TASK_LINK.replace('Task', 'User'),
    TASK_LINK.replace(TASK_ID, '..'),
  ])('reads the malformed record link %# as Notifications', (url) => {
    expect(parseAppLink(url)).toEqual({ path: 'notifications' })
  })
})

it.each([
  ['TaskDetail', TASK_LINK, { settlementId: SETTLEMENT_ID, taskId: TASK_ID }],
  ['Home', `${BASE_URL}/deadlines`, { tab: 'deadlines' }],
  ['Notifications', `${BASE_URL}/notifications`, undefined],
  ['NotificationSettings', `${BASE_URL}/notification-settings`, undefined],
  ['ResetPassword', RESET_LINK, { token: 'abc' }],
])('opens %s for a link that arrives while the app is open', async (name, url, params) => {
  await renderApp()

  await receiveLink(url)

  expect(getCurrentRoute()).toMatchObject({ name, params })
})

it('opens the item above Home when a link starts the app', async () => {
  await launchWithLink(TASK_LINK)

  await waitFor(() => expect(listRouteNames()).toEqual(['Home', 'TaskDetail']))
})

it('opens Reset password without a session', async () => {
  await launchWithLink(RESET_LINK, { user: null })

  await waitFor(() => expect(listRouteNames()).toEqual(['SignIn', 'ResetPassword']))
})

it('fills in the invite code after sign-in', async () => {
  await launchWithLink(JOIN_LINK, { user: null })
  await screen.findByText('Create an account or sign in to use your invite.')

  await signIn()

  expect(await screen.findByDisplayValue('K7M4XP')).toBeOnTheScreen()
})

it('does not open a link again in the next session', async () => {
  const { server } = await launchWithLink(TASK_LINK)
  await waitFor(() => expect(listRouteNames()).toContain('TaskDetail'))
  server.endSessions()
  await waitFor(() => expect(listRouteNames()).toEqual(['SignIn']))

  await signIn()

  await waitFor(() => expect(listRouteNames()).toEqual(['Home']))
})
