import { describeCurrentStage } from '@/screens/stages/describeCurrentStage'
import type { Stage } from '@/types/api'

import { adviser, buildSettlement, buyer, lawyer, toMember } from '../../../dev/server/builders'

const now = new Date(2027, 0, 8, 9)

const describePreApproval = (
  fields: Partial<Stage>,
  user = buyer,
  members = buildSettlement().members,
) => {
  const settlement = buildSettlement({ members, stages: { PreApproval: fields } })
  return describeCurrentStage(settlement, settlement.stages[0]!, user.id, now)
}

it.each([
  ['Pending', buyer, 'Waiting for Tom, the adviser, to confirm how much a lender will offer.'],
  ['Pending', adviser, 'It’s your turn to confirm how much a lender will offer.'],
  ['InProgress', buyer, 'Tom, the adviser, is confirming how much a lender will offer.'],
  ['InProgress', adviser, 'You are confirming how much a lender will offer.'],
] as const)('names who acts on a stage that is %s (case %#)', (status, user, expected) => {
  expect(describePreApproval({ status }, user).body).toBe(expected)
})

it('names every member who shares the role', () => {
  const members = [toMember(adviser, 'Adviser'), toMember(lawyer, 'Adviser')]

  expect(describePreApproval({ status: 'InProgress' }, buyer, members).body).toMatch(
    /^Tom and Priya are confirming/,
  )
})

it('names who acts for a vacant role', () => {
  const { body } = describePreApproval({}, lawyer, [toMember(buyer, 'Buyer')])

  expect(body).toBe('No adviser has joined yet. Erin can update this stage.')
})

it('gives the reason of a blocked stage, and who can resume it', () => {
  const description = describePreApproval({
    status: 'Blocked',
    blockedReason: 'No payslip',
    editorIds: [adviser.id, buyer.id],
  })

  expect(description).toEqual({
    title: 'Blocked: Pre-approval',
    body: '“No payslip”\nYou or Tom can resume it.',
    tone: 'danger',
  })
})

it.each([
  ['2027-01-15', 'Due Fri\u00a0Jan\u00a015.', 'primary'],
  ['2027-01-05', 'Overdue since Tue\u00a0Jan\u00a05.', 'danger'],
])('describes the due date %s as "%s"', (dueDate, sentence, tone) => {
  const description = describePreApproval({ dueDate, dueAt: `${dueDate}T17:00:00Z` })

  expect(description).toMatchObject({ body: expect.stringContaining(sentence), tone })
})
