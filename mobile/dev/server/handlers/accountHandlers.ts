import { buildUser, getTimeInHours } from '../builders'
import { createSession, findSession, issueAccessToken } from '../sessions'
import { HttpError, type Handlers } from '../types'
import { toSinglePage } from './lookups'

/** Every password, code and reset token is accepted. */
export const accountHandlers = {
  checkHealth: () => ({ status: 'ok' }),
  checkJobHealth: () => ({ status: 'ok' }),

  registerUser: ({ body: { email, displayName } }, { records }) => {
    const user = buildUser({ email, displayName, isEmailConfirmed: false })
    records.users.push(user)
    return createSession(records, user.id)
  },
  logIn: ({ body }, { records }) => {
    const user = records.users.find(({ email }) => email === body.email.trim().toLowerCase())
    if (!user)
      throw new HttpError(401, { code: 'INVALID_CREDENTIALS', message: 'Wrong email or password' })
    return createSession(records, user.id)
  },
  refreshSession: ({ body }, { records }) => issueAccessToken(records, body.refreshToken),
  logOut: ({ accessToken }, { records }) => {
    const endedSession = findSession(records, accessToken)
    records.sessions = records.sessions.filter((session) => session !== endedSession)
  },
  requestPasswordReset: () => {},
  confirmPasswordReset: () => {},
  changePassword: () => {},
  changeEmail: ({ body }, { getUser }) => Object.assign(getUser(), { pendingEmail: body.email }),
  cancelEmailChange: (_request, { getUser }) => Object.assign(getUser(), { pendingEmail: null }),
  resendEmailConfirmation: () => {},
  confirmEmail: (_request, { getUser }) => {
    const user = getUser()
    const email = user.pendingEmail ?? user.email
    return Object.assign(user, { email, isEmailConfirmed: true, pendingEmail: null })
  },

  getUser: (_request, { getUser }) => getUser(),
  updateUser: ({ body }, { getUser }) => {
    const user = getUser()
    return Object.assign(user, { ...body, notifPrefs: { ...user.notifPrefs, ...body.notifPrefs } })
  },
  listConsents: (_request, { records }) => toSinglePage(records.consents),
  acceptLegalTexts: ({ body }, { getUser }) =>
    Object.assign(getUser(), { acceptedLegalVersion: body.legalVersion }),
  exportUserData: (_request, { records, getUser }) => ({
    exportedAt: getTimeInHours(0),
    user: getUser(),
    consents: records.consents,
    checklists: records.savedChecklists,
    memberships: [],
    documents: records.documents,
    tasks: records.tasks,
    messages: records.queryMessages,
    events: records.activity,
    notifications: records.notifications,
    settlements: [],
    documentVersions: [],
    reviews: [],
    taskComments: [],
    extensionRequests: [],
    queries: [],
    formerSettlementTexts: [],
  }),
  listFormerUploads: (_request, { records }) => toSinglePage(records.formerUploads),
  deleteFormerUpload: ({ params }, { records }) => {
    records.formerUploads = records.formerUploads.filter(({ id }) => id !== params.id)
  },
  previewAccountDeletion: (_request, { records }) => records.deletionPreview,
  deleteAccount: (_request, { records, getUser }) => {
    const { id } = getUser()
    records.users = records.users.filter((user) => user.id !== id)
  },
} satisfies Partial<Handlers>
