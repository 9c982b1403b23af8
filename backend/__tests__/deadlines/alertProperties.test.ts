import { differenceInHours } from 'date-fns'
import fc from 'fast-check'

import { ROLES } from '../../src/schemas/common.js'
import type { Account } from '../support/accounts.js'
import { listAlerts } from '../support/alerts.js'
import { setClock, START_TIME } from '../support/clock.js'
import { createTeam, type Team } from '../support/team.js'
import { COMMANDS, stepArbitrary } from './alertCommands.js'
import { AlertModel } from './AlertModel.js'

const listInbox = async (member: Account) =>
  (await listAlerts(member)).map((alert) => ({
    deadlineId: alert.refId,
    dueHour: differenceInHours(alert.dueAt, START_TIME),
    threshold: alert.threshold,
    isResolved: alert.resolution !== null,
  }))

/** The alerts of one job run have no defined order. */
const toSortedLines = (alerts: object[]) => alerts.map((alert) => JSON.stringify(alert)).sort()

const assertInboxesMatch = async (model: AlertModel, { members }: Team) => {
  const inboxes = await Promise.all(ROLES.map((role) => listInbox(members[role])))
  const expectedInboxes = ROLES.map((role) => model.listInbox(role))

  expect(inboxes.map(toSortedLines)).toEqual(expectedInboxes.map(toSortedLines))
}

it('sends no missing, duplicate or stale alert for any sequence of changes', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' })

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    setClock(START_TIME)
    const team = await createTeam()
    const model = new AlertModel(team.settlement)
    // A Pending stage would prevent completing the later ones.
    for (const { id } of model.stages) {
      await team.owner.patch(`/stages/${id}`, { status: 'InProgress' }).expect(200)
    }

    for (const { commandName, parameters } of steps) {
      await COMMANDS[commandName](model, team, parameters)
      if (commandName === 'advanceClock') await assertInboxesMatch(model, team)
    }
  })

  // Shrinking a failure replays hundreds of histories, which would exceed the test timeout.
  await fc.assert(property, { seed: 20270108, numRuns: 10, endOnFailure: true })
})
