import { findDueErrors } from '@/screens/tasks/dueValues'

const now = new Date('2027-01-08T18:00')

it.each([
  [{ date: '', time: '17:00' }, { date: 'Choose a due date' }],
  [{ date: '2027-01-07', time: '19:00' }, { date: 'Choose today or a later date' }],
  [{ date: '2027-01-08', time: '17:00' }, { time: 'This time has passed' }],
  [{ date: '2027-01-08', time: '18:01' }, {}],
])('validates %j', (values, expectedErrors) => {
  expect(findDueErrors(values, now)).toEqual(expectedErrors)
})

it('lets an overdue task keep its due time', () => {
  const savedDueAt = new Date('2027-01-07T09:00:30').toISOString()

  expect(findDueErrors({ date: '2027-01-07', time: '09:00' }, now, savedDueAt)).toEqual({})
})
