import { buildDeadlineSections, formatDeadlineTime } from '@/screens/deadlines/deadlineSections'
import type { Deadline } from '@/types/api'

import { buildDeadline } from '../../../dev/server/builders'

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-IE' }] }))

const listTitles = (deadlines: Deadline[]) =>
  buildDeadlineSections(deadlines, new Date('2027-07-16T10:00'))
    .filter(({ data }) => data.length > 0)
    .map(({ title }) => title)

const buildTaskDeadline = (dueAt: string) => buildDeadline({ kind: 'Task', dueAt, dueDate: null })

// 17:00 on 20 July in New York, as each device's local time.
const stageInLosAngeles = buildDeadline({ dueDate: '2027-07-20', dueAt: '2027-07-20T14:00' })
const stageInSydney = buildDeadline({ dueDate: '2027-07-20', dueAt: '2027-07-21T07:00' })

it('lists overdue deadlines first, then one section a day', () => {
  const times = ['2027-07-16T09:00', '2027-07-16T14:00', '2027-07-17T12:00', '2027-07-20T10:00']

  expect(listTitles(times.map(buildTaskDeadline))).toEqual([
    'Overdue',
    'Today, Fri 16 Jul',
    'Tomorrow',
    'Tue 20 Jul',
  ])
})

it('lists a date-only deadline under its own date on every device', () => {
  expect(listTitles([stageInLosAngeles, stageInSydney])).toEqual(['Tue 20 Jul'])
})

it('keeps the days in order when a date-only deadline falls after a later day’s task', () => {
  expect(listTitles([buildTaskDeadline('2027-07-21T06:00'), stageInSydney])).toEqual([
    'Tue 20 Jul',
    'Wed 21 Jul',
  ])
})

it('shows a date-only deadline’s time only where it falls on that date', () => {
  expect([stageInLosAngeles, stageInSydney].map(formatDeadlineTime)).toEqual(['14:00', undefined])
})
