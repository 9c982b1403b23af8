import { createAccount } from '../support/accounts.js'
import { listItems } from '../support/lists.js'
import { createSettlement } from '../support/settlements.js'

it.each([
  ['UTC', '17:00', '17:00'],
  ['GMT', '17:00', '17:00'],
  ['Etc/GMT+5', '22:00', '22:00'],
  ['America/Port-au-Prince', '22:00', '21:00'],
  ['America/Argentina/Buenos_Aires', '20:00', '20:00'],
  ['Japan', '08:00', '08:00'],
  ['Israel', '15:00', '14:00'],
  ['GB-Eire', '17:00', '16:00'],
  ['CET', '16:00', '15:00'],
  ['EST5EDT', '22:00', '21:00'],
  ['+02:00', '15:00', '15:00'],
  ['GMT+00:00', '17:00', '17:00'],
  ['GMT-05:00', '22:00', '22:00'],
  ['GMT+0530', '11:30', '11:30'],
  ['UTC+10', '07:00', '07:00'],
])(
  'makes 17:00 in %s %s UTC in January and %s in July',
  async (timeZone, januaryTime, julyTime) => {
    const owner = await createAccount()

    await createSettlement(owner, { timeZone, targetDate: '2027-01-20' })
    await createSettlement(owner, { timeZone, targetDate: '2027-07-20' })

    expect(await listItems(owner, '/me/deadlines')).toMatchObject([
      { dueAt: `2027-01-20T${januaryTime}:00.000Z` },
      { dueAt: `2027-07-20T${julyTime}:00.000Z` },
    ])
  },
)

// Only PostgreSQL accepts Etc/GMT+13, and only Intl accepts US/Pacific-New.
it.each(['Europe/Atlantis', 'Etc/GMT+13', 'US/Pacific-New', '+25:00', '+02:17', ''])(
  'refuses %j, naming the field',
  async (timeZone) => {
    const owner = await createAccount()
    const fields = { address: '3 Mill Lane', targetDate: '2027-06-01', timeZone }

    const { body } = await owner.post('/settlements', fields).expect(400)

    expect(body.fieldErrors).toMatchObject([{ field: 'timeZone' }])
  },
)
