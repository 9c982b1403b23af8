import type { BackgroundTaskGateway } from '@/gateways/types'

/** Expo Go and a browser have no background tasks, so the task runs only on demand. */
export const devBackgroundTaskGateway: BackgroundTaskGateway = {
  registerTask: async (runTask) => {
    globalThis.runKeydayBackgroundTask = runTask
  },
}
