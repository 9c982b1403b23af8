import type { QueryClient, QueryKey } from '@tanstack/react-query'

import { getAlertDispatcher } from '@/alerts/getAlertDispatcher'
import { isPresentable } from '@/alerts/presentationLog'
import type { PushGateway } from '@/gateways/types'
import { UNREAD_FILTER } from '@/hooks/useNotifications'
import { queryKeys } from '@/offline/cache/queryKeys'
import { isRecordEdit } from '@/offline/edits/changedFields'
import { applyEditsToAlerts } from '@/offline/predictions/alertPredictions'
import type { SessionManager } from '@/offline/SessionManager'
import { listScheduledAlerts } from '@/services/deadlineService'
import { listNotifications } from '@/services/notificationService'

/**
 * Resolves with the query's newest data: the response, unless the query changed while it was in
 * flight. TanStack Query's own fetch is not used, because it retries on a timer and pauses offline.
 */
const fetchIntoCache = async <Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  fetchData: () => Promise<Data>,
): Promise<Data> => {
  const previousData = queryClient.getQueryData<Data>(queryKey)
  const data = await fetchData()
  const currentData = queryClient.getQueryData<Data>(queryKey)
  if (currentData && currentData !== previousData) return currentData

  queryClient.setQueryData(queryKey, data)
  return data
}

/**
 * The background task: it sends the edit queue, updates the device's scheduled alerts and presents
 * new notifications. Nothing here may wait on a JavaScript timer. It rejects if a request fails.
 */
export const runBackgroundSync = async (
  manager: SessionManager,
  push: PushGateway,
): Promise<void> => {
  const { http, queryClient } = manager
  await manager.restore()
  const initialState = manager.state.getState()
  if (initialState.status !== 'signedIn') return

  await initialState.engine.queue.flush()
  if ((await push.getPermission()) !== 'granted') return

  // The user can change their notification settings on another device.
  await manager.refetchUser()
  const serverAlerts = await fetchIntoCache(queryClient, queryKeys.scheduledAlerts(), () =>
    listScheduledAlerts(http),
  )
  const { pages } = await fetchIntoCache(
    queryClient,
    queryKeys.notifications(UNREAD_FILTER),
    async () => ({
      pages: [await listNotifications(http, UNREAD_FILTER)],
      pageParams: [undefined],
    }),
  )

  const state = manager.state.getState()
  if (state.status !== 'signedIn') return
  const { pushOptIn, notifPrefs } = state.user
  const edits = state.engine.queue.edits.getState().filter(isRecordEdit)
  const dispatcher = getAlertDispatcher(manager, state, push)

  await dispatcher.syncSchedule(
    pushOptIn && notifPrefs.Deadline ? applyEditsToAlerts(serverAlerts, edits) : [],
  )
  await dispatcher.presentNewNotifications(
    pages.flatMap(({ items }) => items),
    {
      hasMore: Boolean(pages.at(-1)?.nextCursor),
      shouldPresent: (notification) => pushOptIn && isPresentable(notification, notifPrefs),
    },
  )
}
