import { describeStageLine } from '@/screens/stages/describeStageLine'
import type { Stage } from '@/types/api'

import { adviser, buildSettlement, buyer, lawyer, toMember } from '../../../dev/server/builders'

const now = new Date(2027, 0, 8, 9)

const describePreApproval = (
  fields: Partial<Stage>,
  user = buyer,
  members = buildSettlement().members,
) => {
  const settlement = buildSettlement({ members, stages: { PreApproval: fields } })
  return describeStageLine(settlement, settlement.stages[0]!, user.id, now)
}

it('names the stage and who acts on it', () => {
  expect(describePreApproval({})).toMatchObject({ lead: 'Now: Pre-approval', detail: ', with Tom' })
})

it('names every member who shares the role', () => {
  const members = [toMember(adviser, 'Adviser'), toMember(lawyer, 'Adviser')]

  expect(describePreApproval({}, adviser, members).detail).toBe(', with you and Priya')
})

it('names a vacant role', () => {
  expect(describePreApproval({}, buyer, [toMember(buyer, 'Buyer')]).detail).toBe(', no adviser yet')
})

it('gives the reason of a blocked stage', () => {
  expect(describePreApproval({ status: 'Blocked', blockedReason: 'No payslip' })).toEqual({
    lead: 'Pre-approval is blocked:',
    detail: ' No payslip',
    tone: 'danger',
  })
})

it.each([
  ['2027-01-15', 'due\u00a0Fri\u00a0Jan\u00a015', 'primary'],
  ['2027-01-05', 'overdue\u00a0since\u00a0Tue\u00a0Jan\u00a05', 'danger'],
])('describes the due date %s as "%s"', (dueDate, dueText, tone) => {
  const description = describePreApproval({ dueDate, dueAt: `${dueDate}T17:00:00Z` })

  expect(description).toMatchObject({ detail: `, with Tom, ${dueText}`, tone })
})
