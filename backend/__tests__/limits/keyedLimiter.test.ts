import { setImmediate } from 'node:timers/promises'

import { createKeyedLimiter } from '../../src/utils/keyedLimiter.js'

it('runs the tasks of one key in order, at most `concurrency` at a time', async () => {
  const limit = createKeyedLimiter(2)
  const starts: { index: number; runningCount: number }[] = []
  let runningCount = 0
  const runTask = async (index: number) => {
    starts.push({ index, runningCount: ++runningCount })
    await setImmediate()
    runningCount--
  }

  await Promise.all([0, 1, 2, 3].map((index) => limit('key', () => runTask(index))))

  expect(starts).toEqual([
    { index: 0, runningCount: 1 },
    { index: 1, runningCount: 2 },
    { index: 2, runningCount: 2 },
    { index: 3, runningCount: 2 },
  ])
})

it('starts the next task after one that fails', async () => {
  const limit = createKeyedLimiter(1)

  const results = await Promise.allSettled([
    limit('key', () => Promise.reject(new Error('Failed'))),
    limit('key', async () => 'second'),
  ])

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'second' }])
})
