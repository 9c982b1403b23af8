import { createAccount } from '../support/accounts.js'
import { getIds, listItems, listPagedIds } from '../support/lists.js'
import { cancelSettlement, createSettlement } from '../support/settlements.js'
import { completeStages } from '../support/stages.js'
import { createTask, updateTask } from '../support/tasks.js'
import { createTeam } from '../support/team.js'

it('is empty for a new account, whatever other users have', async () => {
  await createSettlement(await createAccount())

  expect(await listItems(await createAccount(), '/settlements')).toEqual([])
})

describe('a card', () => {
  it("has the caller's role, the progress, the next deadline and the unread count", async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    await completeStages(buyer, settlement, 3)
    const task = await createTask(buyer, settlement, { assigneeId: lawyer.id })

    expect(await listItems(lawyer, '/settlements')).toMatchObject([
      {
        id: settlement.id,
        address: settlement.address,
        role: 'Lawyer',
        progress: 33,
        currentStage: { order: 4, label: 'Finance clearance', status: 'Pending' },
        nextDeadline: { id: task.id, title: task.title, dueAt: task.dueAt },
        unreadCount: 4,
      },
    ])
  })

  it("does not have another member's task as its next deadline", async () => {
    const { buyer, lawyer, settlement } = await createTeam()
    await createTask(buyer, settlement)

    const [card] = await listItems(lawyer, '/settlements')

    expect(card.nextDeadline).toMatchObject({ kind: 'Settlement', dueDate: settlement.targetDate })
  })

  it('has no current stage or next deadline once Settled', async () => {
    const { buyer, settlement } = await createTeam()
    await completeStages(buyer, settlement, 9)

    expect(await listItems(buyer, '/settlements', { status: 'Closed' })).toMatchObject([
      { status: 'Settled', currentStage: null, nextDeadline: null },
    ])
  })
})

describe('order', () => {
  const createThreeSettlements = async () => {
    const owner = await createAccount()
    const june = await createSettlement(owner, { targetDate: '2027-06-01' })
    const april = await createSettlement(owner, { targetDate: '2027-04-01' })
    const may = await createSettlement(owner, { targetDate: '2027-05-01' })
    return { owner, april, may, june }
  }

  it('puts the earliest next deadline first', async () => {
    const { owner, april, may, june } = await createThreeSettlements()

    await createTask(owner, june)

    expect(await listPagedIds(owner, '/settlements')).toEqual(getIds([june, april, may]))
  })

  it('follows the completion of a task', async () => {
    const { owner, april, may, june } = await createThreeSettlements()

    await updateTask(owner, await createTask(owner, june), { done: true })

    expect(await listPagedIds(owner, '/settlements')).toEqual(getIds([april, may, june]))
  })

  it('moves Settled and Cancelled settlements to Closed, last closed first', async () => {
    const { owner, april, may, june } = await createThreeSettlements()

    await cancelSettlement(owner, may)
    await completeStages(owner, june, 9)
    await cancelSettlement(owner, april)

    expect(await listPagedIds(owner, '/settlements')).toEqual([])
    expect(await listPagedIds(owner, '/settlements', { status: 'Closed' })).toEqual(
      getIds([april, june, may]),
    )
  })

  it('pages through settlements with one date, each once', async () => {
    const owner = await createAccount()
    const settlements = await Promise.all(Array.from({ length: 5 }, () => createSettlement(owner)))

    expect(await listPagedIds(owner, '/settlements')).toEqual(getIds(settlements).sort())
  })
})

describe('search', () => {
  it.each([
    [' HARB ', '14 Harbour View, Howth'],
    ['howth, 14', '14 Harbour View, Howth'],
    ["o'connell st.", '2 O’Connell Street'],
    ['dun laoghaire', '8 Marine Road, Dún Laoghaire'],
    ['sw1a1aa', '1 The Mall, SW1A 1AA'],
    ['hauptstrasse', 'Hauptstraße 5'],
    ['norrebro', 'Nørrebrogade 20'],
    ['lodz', 'Piotrkowska 7, Łódź'],
    ['kadikoy', 'Moda 9, Kadıköy'],
    ['витоша', 'бул. Витоша 1'],
  ])('for %j finds %j', async (search, address) => {
    const owner = await createAccount()
    await createSettlement(owner, { address })
    await createSettlement(owner, { address: '14 Mill Lane' })

    expect(await listItems(owner, '/settlements', { search })).toMatchObject([{ address }])
  })

  it.each(['harbour lane', 'h%view', 'h_rbour'])(
    'for %j does not find 14 Harbour View',
    async (search) => {
      const owner = await createAccount()
      await createSettlement(owner, { address: '14 Harbour View' })

      expect(await listItems(owner, '/settlements', { search })).toEqual([])
    },
  )

  it('finds an edited address', async () => {
    const owner = await createAccount()
    const { id } = await createSettlement(owner)

    await owner.patch(`/settlements/${id}`, { address: '3 Mill Lane' }).expect(200)

    expect(await listPagedIds(owner, '/settlements', { search: 'mill' })).toEqual([id])
  })
})
