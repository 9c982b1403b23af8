import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useGateways } from '@/context/GatewaysContext'
import { useSyncEngine } from '@/context/SessionContext'
import type { PermissionStatus } from '@/gateways/types'
import { useStore } from '@/hooks/useStore'
import { transientQueryOptions } from '@/offline/cache/createQueryClient'
import { queryKeys } from '@/offline/cache/queryKeys'

interface PushPermission {
  /** `undefined` until the device has answered. */
  permission: PermissionStatus | undefined
  refetchPermission: () => Promise<unknown>
}

/** Reads the permission again on each foreground, since the user may return from device settings. */
export const usePushPermission = (): PushPermission => {
  const { push } = useGateways()
  const isForeground = useStore(useSyncEngine().connection.isForeground)
  const { data: permission, refetch: refetchPermission } = useQuery({
    ...transientQueryOptions,
    queryKey: queryKeys.pushPermission(),
    queryFn: () => push.getPermission(),
    networkMode: 'always',
  })

  useEffect(() => {
    if (isForeground) void refetchPermission()
  }, [isForeground, refetchPermission])

  return { permission, refetchPermission }
}
