import { describeCardStatus } from '@/screens/settlements/list/describeCardStatus'
import type { Deadline } from '@/types/api'

import { buildDeadline } from '../../../dev/server/builders'

const now = new Date(2027, 0, 8, 9)

const getChip = (deadline: Partial<Deadline>) =>
  describeCardStatus({ status: 'Active', nextDeadline: buildDeadline(deadline) }, now).chip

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

  expect(chip.label).toBe('Tue Jul 20')
})

it('gives the status of a settlement without a deadline', () => {
  const { chip } = describeCardStatus({ status: 'Settled', nextDeadline: null }, now)

  expect(chip).toEqual({ label: 'Settled', tone: 'success' })
})
