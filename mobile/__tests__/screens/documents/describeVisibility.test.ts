import {
  describeMissingVerifier,
  describeRecipients,
  describeRoleMembers,
} from '@/screens/documents/visibility/describeVisibility'

import { adviser, agent, buyer, lawyer, toMember } from '../../../dev/server/builders'

const context = {
  verifierRoles: ['Adviser', 'Lawyer'],
  members: [toMember(lawyer, 'Lawyer')],
  userRole: 'Agent',
} as const

it('gives no reason while a verifier can see the document', () => {
  expect(describeMissingVerifier({ ...context, visibleRoles: ['Buyer', 'Lawyer'] })).toBeUndefined()
})

it('names every verifying role when none can see the document', () => {
  expect(describeMissingVerifier({ ...context, visibleRoles: ['Buyer'] })).toBe(
    'Only the Adviser or Lawyer can verify it, and it isn’t shared with them.',
  )
})

it('names the verifying role that has no member', () => {
  expect(describeMissingVerifier({ ...context, visibleRoles: ['Buyer', 'Adviser'] })).toBe(
    'Only the Adviser can verify it, and none has joined this settlement.',
  )
})

it('names every member who shares a verifying role', () => {
  const members = [toMember(adviser, 'Lawyer'), toMember(lawyer, 'Lawyer')]

  expect(describeRoleMembers('Lawyer', { ...context, members, visibleRoles: ['Lawyer'] })).toBe(
    'Tom Keane and Priya Nair verify it',
  )
})

describe('a verifier whom the Buyer has not approved', () => {
  const withheldContext = {
    ...context,
    visibleRoles: ['Lawyer'],
    withheldFromIds: [lawyer.id],
  } as const

  it('is not said to see the document', () => {
    expect(describeRoleMembers('Lawyer', withheldContext)).toBe(
      'Hidden from Priya Nair until the Buyer approves',
    )
  })

  it('is the reason that no one can verify it', () => {
    expect(describeMissingVerifier(withheldContext)).toBe(
      'Priya Nair can verify it once the Buyer approves them.',
    )
  })

  it.each([
    ['row', describeRoleMembers('Lawyer', { ...withheldContext, userRole: 'Buyer' })],
    ['notice', describeMissingVerifier({ ...withheldContext, userRole: 'Buyer' })],
  ])('has a %s that tells the Buyer where to approve them', (_name, text) => {
    expect(text).toContain('you approve them in Members')
  })
})

it('shortens a list of more than three recipients to the requester and a count', () => {
  const recipients = [buyer, adviser, lawyer, agent].map((user) => toMember(user, 'Lawyer'))

  expect(describeRecipients(recipients, lawyer.id)).toBe('Send to Priya and 3 others')
})
