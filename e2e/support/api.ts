import { randomBytes, randomUUID } from 'node:crypto'

import type {
  CreateSettlementBody,
  CreateTaskBody,
  DocumentDetail,
  DocumentType,
  Invite,
  LoginBody,
  Role,
  Session,
  Settlement,
  Task,
  User,
} from '@/types/api'

import { getDateInDays, getDefaultDueAt } from './dates'
import { TIME_ZONE } from './deviceProfile'
import { createPdf, MEGABYTE, type TestFile } from './files'
import { getApiUrl } from './serverUrls'

export interface Account extends User, LoginBody {
  accessToken: string
}

/** Calls the API as `account`, or anonymously for `null`. Rejects on any status other than 2xx. */
export const sendRequest = async <ResponseBody = void>(
  account: Account | null,
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE',
  path: string,
  body?: object,
): Promise<ResponseBody> => {
  const isMultipart = body instanceof FormData
  // The dev server trusts this header. Without it, all tests would share one address's rate limits.
  const headers = new Headers({ 'X-Forwarded-For': `10.${randomBytes(3).join('.')}` })
  if (account) headers.set('Authorization', `Bearer ${account.accessToken}`)
  if (body && !isMultipart) headers.set('Content-Type', 'application/json')

  const response = await fetch(getApiUrl() + path, {
    method,
    headers,
    body: isMultipart ? body : JSON.stringify(body),
  })
  const text = await response.text()
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`)
  return JSON.parse(text || 'null')
}

const startSession = async <Body extends LoginBody>(path: string, body: Body): Promise<Account> => {
  const { user, accessToken } = await sendRequest<Session>(null, 'POST', path, body)
  return { ...user, password: body.password, accessToken }
}

/** Registers under a unique email, so that concurrent tests share no data. */
export const registerUnconfirmedAccount = (displayName: string): Promise<Account> =>
  startSession('/auth/register', {
    displayName,
    email: `member-${randomBytes(4).toString('hex')}@example.com`,
    password: randomUUID(),
  })

export const registerAccount = async (displayName: string): Promise<Account> => {
  const account = await registerUnconfirmedAccount(displayName)
  await sendRequest(null, 'POST', `/dev/inbox/skip-confirmation/${account.id}`)
  return { ...account, isEmailConfirmed: true }
}

export const logInAccount = ({ email, password }: LoginBody): Promise<Account> =>
  startSession('/auth/login', { email, password })

export const createSettlement = (
  owner: Account,
  overrides: Partial<CreateSettlementBody> = {},
): Promise<Settlement> =>
  sendRequest(owner, 'POST', '/settlements', {
    address: '14 Harbour View, Howth, Dublin 13',
    price: 38_500_000,
    currency: 'EUR',
    targetDate: getDateInDays(35),
    timeZone: TIME_ZONE,
    ...overrides,
  } satisfies CreateSettlementBody)

export const createInvite = (owner: Account, settlement: Settlement, role: Role): Promise<Invite> =>
  sendRequest(owner, 'POST', '/invites', { settlementId: settlement.id, role })

/** Registers a new account, which joins `settlement` by invite. */
export const addMember = async (
  owner: Account,
  settlement: Settlement,
  role: Role,
  displayName: string,
): Promise<Account> => {
  const member = await registerAccount(displayName)
  const { code } = await createInvite(owner, settlement, role)
  await sendRequest(member, 'POST', `/invites/${code}/join`)
  return member
}

/** By default the task is assigned to `creator`, and is due too late for any alert to be sent. */
export const createTask = (
  creator: Account,
  settlement: Settlement,
  overrides: Partial<CreateTaskBody> = {},
): Promise<Task> =>
  sendRequest(creator, 'POST', '/tasks', {
    settlementId: settlement.id,
    title: 'Arrange home insurance',
    assigneeId: creator.id,
    dueAt: getDefaultDueAt(),
    ...overrides,
  } satisfies CreateTaskBody)

interface UploadOptions {
  type?: DocumentType
  title?: string
  file?: TestFile
}

export const uploadDocument = (
  uploader: Account,
  settlement: Settlement,
  {
    type = 'DepositProof',
    title = 'Savings statement',
    file = createPdf(MEGABYTE),
  }: UploadOptions = {},
): Promise<DocumentDetail> => {
  const form = new FormData()
  form.append('type', type)
  form.append('title', title)
  form.append('file', new Blob([file.buffer], { type: file.mimeType }), file.name)
  return sendRequest(uploader, 'POST', `/settlements/${settlement.id}/documents`, form)
}
