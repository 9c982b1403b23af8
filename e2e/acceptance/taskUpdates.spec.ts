import {
  addProfessionals,
  createPurchase,
  createTask,
  expect,
  getVisibleText,
  openFirstSettlement,
  pressButtons,
  sendRequest,
  test,
} from '../support'

const TITLE = 'Source of funds check'

/** The Lawyer's private task for the Adviser. */
const createPrivateTask = async () => {
  const purchase = await createPurchase()
  const professionals = await addProfessionals(purchase)
  const task = await createTask(professionals.lawyer, purchase.settlement, {
    title: TITLE,
    isPrivate: true,
    assigneeId: professionals.adviser.id,
  })
  return { ...professionals, task }
}

test('shows the creator, live, the assignee’s visit and offline comment', async ({ openApp }) => {
  const { adviser, lawyer } = await createPrivateTask()
  const lawyerPage = await openApp(lawyer)
  await openFirstSettlement(lawyerPage, 'Tasks')
  await pressButtons(lawyerPage, TITLE)
  await expect(getVisibleText(lawyerPage, 'Not seen yet')).toBeVisible()

  const adviserPage = await openApp(adviser)
  await openFirstSettlement(adviserPage, 'Tasks')
  await pressButtons(adviserPage, TITLE)
  await expect(lawyerPage.getByText(/^Seen /)).toBeVisible()

  await adviserPage.context().setOffline(true)
  await pressButtons(adviserPage, 'Comment')
  await adviserPage.getByRole('textbox', { name: 'Write a comment' }).fill('Statements are in')
  await pressButtons(adviserPage, 'Send')
  await adviserPage.context().setOffline(false)

  await expect(getVisibleText(lawyerPage, 'Statements are in')).toBeVisible()
})

test('takes a reassigned private task off its previous assignee’s screen', async ({ openApp }) => {
  const { adviser, agent, lawyer, task } = await createPrivateTask()
  const page = await openApp(adviser)
  await openFirstSettlement(page, 'Tasks')
  await pressButtons(page, TITLE)
  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible()

  await sendRequest(lawyer, 'PATCH', `/tasks/${task.id}`, { assigneeId: agent.id })

  await expect(getVisibleText(page, 'No longer available')).toBeVisible()
  await expect(page.getByText(TITLE)).toHaveCount(0)
})
