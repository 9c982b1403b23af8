import { database } from '../support/testServer.js'

it('reports a lock timeout from each statement that was sent with the failed one', async () => {
  const results = await database.runSystemTransaction((transaction) =>
    Promise.allSettled([
      transaction.execute('DO $$ BEGIN RAISE lock_not_available; END $$'),
      transaction.execute('SELECT'),
    ]),
  )

  const failure = { reason: { code: 'SERVICE_UNAVAILABLE' } }
  expect(results).toMatchObject([failure, failure])
})
