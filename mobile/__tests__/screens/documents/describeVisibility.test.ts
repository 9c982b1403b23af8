import {
  describeMissingVerifier,
  describeRoleMembers,
} from '@/screens/documents/visibility/describeVisibility'

import { adviser, lawyer, toMember } from '../../../dev/server/builders'

const context = {
  verifierRoles: ['Adviser', 'Lawyer'],
  members: [toMember(lawyer, 'Lawyer')],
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

  expect(describeRoleMembers(members, true)).toBe('Tom Keane and Priya Nair verify this document')
})
