import { keepPreviousData, useQuery } from '@tanstack/react-query'

import { useHttp } from '@/context/SessionContext'
import { transientQueryOptions } from '@/offline/cache/createQueryClient'
import { queryKeys } from '@/offline/cache/queryKeys'
import { previewReminders } from '@/services/deadlineService'
import type { QueryParams } from '@/services/http/requests'
import type { ReminderPreview } from '@/types/api'

/** While new `params` load it returns the previous preview, so that the form does not jump. */
export const useReminderPreview = (
  settlementId: string,
  params: QueryParams<'previewReminders'>,
): ReminderPreview | undefined => {
  const http = useHttp()

  return useQuery({
    ...transientQueryOptions,
    queryKey: queryKeys.reminderPreview(settlementId, params),
    queryFn: () => previewReminders(http, settlementId, params),
    placeholderData: keepPreviousData,
  }).data
}
