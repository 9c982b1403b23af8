import { getDeadlineListTarget } from '@/alerts/getDeadlineListTarget'

const own = { involvement: 'Responsible' } as const
const waiting = { involvement: 'Waiting' } as const

it.each([
  ['the user’s own deadlines', [own, own], 2, { kind: 'MyDeadlines', ...own }],
  ['the deadlines of others', [waiting, waiting], 2, { kind: 'MyDeadlines', ...waiting }],
  ['deadlines of both lists', [own, waiting], 2, { kind: 'Notifications' }],
  ['deadlines that are counted but not listed', [own], 40, { kind: 'Notifications' }],
])('opens the list that holds %s', (_description, deadlines, deadlineCount, expectedTarget) => {
  expect(getDeadlineListTarget(deadlines, deadlineCount)).toEqual(expectedTarget)
})
