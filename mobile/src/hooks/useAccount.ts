import { useMutationState, useQuery } from '@tanstack/react-query'

import { useGateways } from '@/context/GatewaysContext'
import { useHttp, useSessionManager, useSyncEngine, useUser } from '@/context/SessionContext'
import { toQueryState, type QueryState } from '@/hooks/queryState'
import {
  useServerMutation,
  type MutationCallbacks,
  type ServerMutation,
} from '@/hooks/useServerMutation'
import { usePasswordSubmission } from '@/hooks/useSubmission'
import { transientQueryOptions } from '@/offline/cache/createQueryClient'
import { queryKeys, USER_SETTING_KEYS } from '@/offline/cache/queryKeys'
import {
  changePassword,
  exportUserData,
  listConsents,
  previewAccountDeletion,
  updateUser,
} from '@/services/accountService'
import type {
  ChangePasswordBody,
  Consent,
  DeletionPreview,
  UpdateUserBody,
  User,
} from '@/types/api'

const EXPORT_FILE_NAME = 'keyday-data.json'

/** The scope sends updates one at a time, so that the last response holds all of them. */
const updateUserOptions = { mutationKey: ['updateUser'], scope: { id: 'updateUser' } }

export const useUpdateUser = (
  callbacks?: MutationCallbacks<UpdateUserBody>,
): ServerMutation<UpdateUserBody> => {
  const manager = useSessionManager()
  const engine = useSyncEngine()

  const saveChanges = async (body: UpdateUserBody): Promise<void> => {
    await manager.saveUser(await updateUser(manager.http, body))
    engine.scheduler.schedule(USER_SETTING_KEYS)
    // Cached records of every kind repeat the name.
    if (body.displayName) engine.scheduler.scheduleAll()
  }
  return useServerMutation(saveChanges, callbacks, updateUserOptions)
}

/** Returns the user with the updates in flight applied, so that a switch moves when it is tapped. */
export const useOptimisticUser = (): User => {
  const savedUser = useUser()
  const pendingUpdates = useMutationState({
    filters: { mutationKey: updateUserOptions.mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as UpdateUserBody,
  })

  return pendingUpdates.reduce<User>(
    (user, update) => ({
      ...user,
      ...update,
      notifPrefs: { ...user.notifPrefs, ...update.notifPrefs },
    }),
    savedUser,
  )
}

export const useChangePassword = (
  callbacks?: MutationCallbacks<ChangePasswordBody>,
): ServerMutation<ChangePasswordBody> =>
  useServerMutation(usePasswordSubmission(changePassword), callbacks)

export const useConsents = (): QueryState<Consent[]> => {
  const http = useHttp()
  return toQueryState(
    useQuery({ queryKey: queryKeys.consents(), queryFn: () => listConsents(http) }),
  )
}

/** Saves the export as a JSON file and opens the share sheet. */
export const useExportData = (callbacks?: MutationCallbacks<void>): ServerMutation<void> => {
  const http = useHttp()
  const { files } = useGateways()

  return useServerMutation(async () => {
    const bytes = new TextEncoder().encode(JSON.stringify(await exportUserData(http), null, 2))
    await files.saveAndShare({ name: EXPORT_FILE_NAME, mimeType: 'application/json', bytes })
  }, callbacks)
}

export const useDeletionPreview = (): QueryState<DeletionPreview> => {
  const http = useHttp()
  return toQueryState(
    useQuery({
      ...transientQueryOptions,
      queryKey: queryKeys.deletionPreview(),
      queryFn: () => previewAccountDeletion(http),
    }),
  )
}
