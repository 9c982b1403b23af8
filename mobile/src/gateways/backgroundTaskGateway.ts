import * as BackgroundTask from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

import type { BackgroundTaskGateway } from '@/gateways/types'
import { logError } from '@/utils/logger'

const TASK_NAME = 'keyday.backgroundSync'

/** The shortest interval that the library supports. The system may wait much longer. */
const MIN_INTERVAL_MINUTES = 15

export const backgroundTaskGateway: BackgroundTaskGateway = {
  registerTask: async (runTask) => {
    // This precedes every `await`: the library unregisters a task that is not defined when it is due.
    defineTask(TASK_NAME, async () => {
      try {
        await runTask()
        return BackgroundTask.BackgroundTaskResult.Success
      } catch (error) {
        logError('The background task failed', error)
        return BackgroundTask.BackgroundTaskResult.Failed
      }
    })
    await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
  },
}
