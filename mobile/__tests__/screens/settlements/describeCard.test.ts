import { describeCard } from '@/screens/settlements/list/describeCard'
import type { Deadline, SettlementSummary } from '@/types/api'

import { buildDeadline, buildSettlement } from '../../../dev/server/builders'

const now = new Date(2027, 0, 8, 9)

const describeFields = (fields: Partial<SettlementSummary>) =>
  describeCard(
    {
      ...buildSettlement({ targetDate: '2027-02-12' }),
      currentStage: { order: 5, label: 'Title search', status: 'InProgress' },
      nextDeadline: null,
      unreadCount: 0,
      searchText: '',
      houseNumber: null,
      buyerName: null,
      hasBlockedStage: false,
      settledDate: null,
      ...fields,
    },
    now,
  )

const getChip = (deadline: Partial<Deadline>) =>
  describeFields({ nextDeadline: buildDeadline(deadline) }).deadline?.chip

it('labels a past deadline as overdue', () => {
  const chip = getChip({ dueAt: new Date(2027, 0, 8, 8).toISOString() })

  expect(chip).toMatchObject({ label: 'Overdue', tone: 'danger' })
})

it('gives the day and time of a task that is due soon', () => {
  const chip = getChip({ dueAt: new Date(2027, 0, 8, 14).toISOString(), dueDate: null })

  expect(chip).toMatchObject({ label: expect.stringMatching(/^Today, 2:00\sPM$/), tone: 'warning' })
})

it('gives the calendar date of a stage whose due time is on another local day', () => {
  const chip = getChip({ dueAt: new Date(2027, 6, 21, 7).toISOString(), dueDate: '2027-07-20' })

  expect(chip?.label).toBe('Tue Jul 20')
})

it.each([
  ['2027-02-12', 'Settles Fri Feb 12'],
  ['2027-01-05', 'Was due Tue Jan 5'],
])('describes the settlement date %s as "%s"', (targetDate, expected) => {
  expect(describeFields({ targetDate }).dateText).toBe(expected)
})

it('describes a settled card without its unfinished stage or target date', () => {
  const description = describeFields({
    status: 'Settled',
    settledDate: '2027-01-08',
    hasBlockedStage: true,
    nextDeadline: buildDeadline({ kind: 'Task', title: 'Pay the stamp duty' }),
  })

  expect(description).toMatchObject({
    statusChip: { label: 'Settled' },
    stageText: 'Funds released',
    dateText: 'Settled Fri Jan 8',
    deadline: { title: 'Still open: Pay the stamp duty' },
  })
})
