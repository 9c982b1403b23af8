import { LEGAL_VERSION } from '@/config/legal'
import type { Member, Person, Role, User } from '@/types/api'

import { createId } from './ids'

const CREATED_AT = '2026-12-01T09:00:00.000Z'

export const buildUser = (overrides: Partial<User> = {}): User => ({
  id: createId(),
  displayName: 'Erin Byrne',
  email: 'erin@keyday.test',
  isEmailConfirmed: true,
  pendingEmail: null,
  createdAt: CREATED_AT,
  pushOptIn: false,
  emailOptIn: true,
  notifPrefs: {
    Deadline: true,
    TaskUpdate: true,
    DocumentRequest: true,
    Approval: true,
    StageChange: true,
    Query: true,
  },
  acceptedLegalVersion: LEGAL_VERSION,
  ...overrides,
})

export const buyer = buildUser()
export const adviser = buildUser({ displayName: 'Tom Keane', email: 'tom@keyday.test' })
export const lawyer = buildUser({ displayName: 'Priya Nair', email: 'priya@keyday.test' })
export const agent = buildUser({ displayName: 'Jack O’Brien', email: 'jack@keyday.test' })

export const toPerson = ({ id, displayName }: User): Person => ({
  id,
  displayName,
  shortName: displayName.replace(/ .*/, ''),
})

export const toMember = (user: User, role: Role): Member => {
  const { id, ...names } = toPerson(user)
  return { userId: id, ...names, role, joinedAt: CREATED_AT, invitedBy: null, isApproved: true }
}
