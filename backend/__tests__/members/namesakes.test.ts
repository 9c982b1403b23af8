import { createAccount } from '../support/accounts.js'
import { listUnreadNotifications } from '../support/feeds.js'
import { joinSettlement } from '../support/members.js'
import { createSettlement, getSettlement } from '../support/settlements.js'
import { createTask } from '../support/tasks.js'
import { createTeam, type Team } from '../support/team.js'

const listShortNames = async ({ buyer, settlement }: Team) =>
  (await getSettlement(buyer, settlement)).members.map(({ shortName }) => shortName)

const createTeamWithTwoToms = async () => {
  const team = await createTeam()
  await joinSettlement(team.buyer, team.settlement, 'Lawyer', await createAccount('Tom Walsh'))
  return team
}

it('gives their full names to members who share a first name', async () => {
  expect(await listShortNames(await createTeamWithTwoToms())).toEqual([
    'Erin',
    'Tom Keane',
    'Priya',
    'Jack',
    'Tom Walsh',
  ])
})

it('uses the full name in a task and its notification', async () => {
  const { buyer, adviser, settlement } = await createTeamWithTwoToms()

  const task = await createTask(adviser, settlement, { assigneeId: buyer.id })

  expect(task.creator.shortName).toBe('Tom Keane')
  expect((await listUnreadNotifications(buyer))[0]?.summary).toBe('New task from Tom Keane')
})

it('returns to first names after a rename', async () => {
  const team = await createTeamWithTwoToms()

  await team.adviser.patch('/me', { displayName: 'Thomas Keane' }).expect(200)

  expect(await listShortNames(team)).toEqual(['Erin', 'Thomas', 'Priya', 'Jack', 'Tom'])
})

it('keeps the first name in another settlement', async () => {
  const { adviser } = await createTeamWithTwoToms()

  expect((await createSettlement(adviser)).members).toMatchObject([{ shortName: 'Tom' }])
})
