import { createAccount, PASSWORD, type Account } from '../support/accounts.js'
import { getIds, listItems, listPagedIds } from '../support/lists.js'
import { leaveSettlement } from '../support/members.js'
import { cancelSettlement, createSettlement } from '../support/settlements.js'
import { completeStages, patchStage } from '../support/stages.js'
import { createTeam, type Team } from '../support/team.js'

const searchCards = (member: Account, search: string) =>
  listItems(member, '/settlements', { search })

describe("the Buyer's name", () => {
  it('is on the card, and is found together with the address', async () => {
    const { lawyer } = await createTeam('Lawyer')

    expect(await searchCards(lawyer, 'byrne harbour')).toMatchObject([{ buyerName: 'Erin Byrne' }])
  })

  it('follows a rename', async () => {
    const { buyer, lawyer } = await createTeam()

    await buyer.patch('/me', { displayName: 'Siobhán O’Neill' }).expect(200)

    expect(await searchCards(lawyer, 'byrne')).toEqual([])
    expect(await searchCards(lawyer, "siobhan o'neill")).toMatchObject([
      { buyerName: 'Siobhán O’Neill' },
    ])
  })

  it.each<[string, (team: Team) => PromiseLike<unknown>]>([
    ['leaves', ({ buyer, settlement }) => leaveSettlement(buyer, settlement).expect(204)],
    [
      'deletes their account',
      ({ buyer }) => buyer.delete('/me').send({ password: PASSWORD }).expect(204),
    ],
  ])('is removed when the Buyer %s', async (_action, depart) => {
    const team = await createTeam('Lawyer')

    await depart(team)

    expect(await searchCards(team.lawyer, 'byrne')).toEqual([])
    expect(await searchCards(team.lawyer, '')).toMatchObject([{ buyerName: null }])
  })
})

it('flags a blocked stage that is not the current one', async () => {
  const { buyer, lawyer, settlement } = await createTeam()
  const fields = { status: 'Blocked', blockedReason: 'No map' }
  await patchStage(buyer, settlement, 'TitleSearch', fields).expect(200)

  expect(await searchCards(lawyer, '')).toMatchObject([{ hasBlockedStage: true }])
})

it('gives a settled card the time at which the funds were released', async () => {
  const buyer = await createAccount()
  await completeStages(buyer, await createSettlement(buyer), 9)

  const [card] = await listItems(buyer, '/settlements', { status: 'Closed' })

  expect(card.settledDate).toBe('2027-01-08')
})

it('finds the house number in each form of address', async () => {
  const expectedNumbers = {
    '6 Mill Lane, Dublin 8': '6',
    '12B, rue de Rivoli, Paris': '12b',
    '3/6 Mill Lane, Sydney': '6',
    'Flat 6, 20 Mill Lane': '20',
    'Flat 2/1, 40 Byres Road': '40',
    'Apt B, 12 Main Street': '12',
    'Rose Cottage, 7 Mill Lane': '7',
    'Hauptstraße 5, 10115 Berlin': '5',
    'Rose Cottage, Mill Lane, Dublin 6': null,
  }
  const user = await createAccount()
  for (const address of Object.keys(expectedNumbers)) await createSettlement(user, { address })

  const cards: { address: string; houseNumber: string }[] = await searchCards(user, '')

  expect(Object.fromEntries(cards.map((card) => [card.address, card.houseNumber]))).toEqual(
    expectedNumbers,
  )
})

describe('a search with a house number', () => {
  /** The first is the most urgent. */
  const createMillLane = async (user: Account, houseNumbers: number[]) => {
    const settlements = []
    for (const [index, houseNumber] of houseNumbers.entries()) {
      const address = `${houseNumber} Mill Lane, Dublin 6`
      settlements.push(await createSettlement(user, { address, targetDate: `2027-09-1${index}` }))
    }
    return settlements
  }

  it('pages through the exact matches, then the others, each by urgency', async () => {
    const user = await createAccount()
    const ids = getIds(await createMillLane(user, [16, 6, 2, 6, 60, 6]))

    expect(await listPagedIds(user, '/settlements', { search: '6 Mill Lane' })).toEqual(
      [1, 3, 5, 0, 2, 4].map((index) => ids[index]),
    )
  })

  it('puts the exact match first among closed settlements', async () => {
    const user = await createAccount()
    const settlements = await createMillLane(user, [6, 16, 2])
    for (const settlement of settlements) await cancelSettlement(user, settlement)

    expect(await listPagedIds(user, '/settlements', { search: '6', status: 'Closed' })).toEqual(
      [0, 2, 1].map((index) => settlements[index]!.id),
    )
  })
})
