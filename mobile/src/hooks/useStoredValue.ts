import { useQuery, useQueryClient } from '@tanstack/react-query'

import { useSyncEngine } from '@/context/SessionContext'
import { transientQueryOptions } from '@/offline/cache/createQueryClient'
import { queryKeys } from '@/offline/cache/queryKeys'
import { logRejection } from '@/utils/logger'

/**
 * A small value in the user's encrypted storage, shared by every caller with the same `name`. It is
 * `undefined` until it has been read. After a failed write it lasts until the app closes.
 */
export const useStoredValue = <Value extends object | boolean>(
  name: string,
  defaultValue: Value,
): [value: Value | undefined, saveValue: (value: Value) => void] => {
  const { storage } = useSyncEngine()
  const queryClient = useQueryClient()
  const queryKey = queryKeys.storedValue(name)

  const { data } = useQuery({
    queryKey,
    queryFn: async () => (await storage.read<Value>(name))?.value ?? defaultValue,
    meta: transientQueryOptions.meta,
    networkMode: 'always',
    staleTime: 'static',
  })

  const saveValue = (value: Value): void => {
    queryClient.setQueryData(queryKey, value)
    storage.write(name, value).catch(logRejection('Saving a stored value failed'))
  }

  return [data, saveValue]
}
