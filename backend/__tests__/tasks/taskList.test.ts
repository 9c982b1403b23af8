import { getTimeInHours } from '../support/clock.js'
import { getIds, listPagedIds } from '../support/lists.js'
import { createSettlement } from '../support/settlements.js'
import { createTask, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

const createTasksDueAtHours = async (...hourCounts: number[]) => {
  const { buyer, settlement } = await createTeam()
  const tasks = await Promise.all(
    hourCounts.map((hourCount) =>
      createTask(buyer, settlement, { dueAt: getTimeInHours(hourCount) }),
    ),
  )
  const listTaskIds = (query = {}) =>
    listPagedIds(buyer, '/tasks', { settlementId: settlement.id, ...query })
  return { buyer, tasks, listTaskIds }
}

it('lists tasks by due time', async () => {
  const { tasks, listTaskIds } = await createTasksDueAtHours(100, -5, 20)

  expect(await listTaskIds()).toEqual(getIds([tasks[1], tasks[2], tasks[0]]))
})

it('pages through tasks with one due time, each once', async () => {
  const { tasks, listTaskIds } = await createTasksDueAtHours(9, 9, 9, 9, 9)

  expect(await listTaskIds()).toEqual(getIds(tasks).sort())
})

it('omits done tasks with done=false', async () => {
  const { buyer, tasks, listTaskIds } = await createTasksDueAtHours(1, 2)

  await updateTask(buyer, tasks[0], { done: true })

  expect(await listTaskIds({ done: false })).toEqual([tasks[1].id])
})

it('lists done tasks last completed first with done=true', async () => {
  const { buyer, tasks, listTaskIds } = await createTasksDueAtHours(1, 2, 3, 4)
  const doneTasks = [tasks[1], tasks[3], tasks[0]]

  for (const task of doneTasks) await updateTask(buyer, task, { done: true })

  expect(await listTaskIds({ done: true })).toEqual(getIds(doneTasks).reverse())
})

it('omits deleted tasks', async () => {
  const { buyer, tasks, listTaskIds } = await createTasksDueAtHours(1, 2)

  await buyer.delete(`/tasks/${tasks[0].id}`).expect(204)

  expect(await listTaskIds()).toEqual([tasks[1].id])
})

it("omits the tasks of the caller's other settlements", async () => {
  const { buyer, tasks, listTaskIds } = await createTasksDueAtHours(1)

  await createTask(buyer, await createSettlement(buyer))

  expect(await listTaskIds()).toEqual(getIds(tasks))
})
