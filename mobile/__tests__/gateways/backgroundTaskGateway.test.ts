import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

import { backgroundTaskGateway } from '@/gateways/backgroundTaskGateway'

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}))

it('defines the task synchronously, and registers it at 15 minutes', () => {
  void backgroundTaskGateway.registerTask(jest.fn())

  const [taskName] = jest.mocked(defineTask).mock.lastCall
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 })
})

it.each([
  ['Success', async () => undefined],
  ['Failed', () => Promise.reject(new Error('Request failed'))],
])('reports the result %s to the system', async (resultName, runTask) => {
  await backgroundTaskGateway.registerTask(runTask)
  const [, executeTask] = jest.mocked(defineTask).mock.lastCall

  expect(await executeTask()).toBe(BackgroundTaskResult[resultName])
})
