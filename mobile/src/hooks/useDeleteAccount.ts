import { useCallback, useEffect, useRef } from 'react'

import { useSessionManager, useSyncEngine } from '@/context/SessionContext'
import {
  useServerMutation,
  type MutationCallbacks,
  type ServerMutation,
} from '@/hooks/useServerMutation'
import { translate } from '@/lang/i18n'
import { deleteAccount } from '@/services/accountService'
import { hasErrorCode, hasErrorKind } from '@/services/http/ApiError'
import type { DeleteAccountBody } from '@/types/api'
import { logRejection } from '@/utils/logger'
import { showSuccessToast } from '@/utils/toast'

/**
 * On success it also erases the device's data, returns to Sign in and confirms with a toast. A
 * deletion ends the session, so a session that ends after a lost response also counts as success.
 */
export const useDeleteAccount = (
  callbacks?: MutationCallbacks<DeleteAccountBody>,
): ServerMutation<DeleteAccountBody> => {
  const manager = useSessionManager()
  const { storage } = useSyncEngine()
  const isResponseLostRef = useRef(false)

  const isDeletedWithoutResponse = useCallback(
    (): boolean => isResponseLostRef.current && manager.state.getState().status === 'signedOut',
    [manager],
  )

  const finishDeletion = useCallback(async (): Promise<void> => {
    isResponseLostRef.current = false
    await manager.signOut()
    // The closed socket can expire the session first, and an expired session keeps its queue.
    await storage.erase()
    showSuccessToast(translate('sync.accountDeleted'))
  }, [manager, storage])

  // The end of the session unmounts the caller.
  useEffect(
    () => () => {
      if (isDeletedWithoutResponse()) {
        finishDeletion().catch(logRejection('Erasing the data of a deleted account failed'))
      }
    },
    [isDeletedWithoutResponse, finishDeletion],
  )

  return useServerMutation(async (body) => {
    try {
      await deleteAccount(manager.http, body)
    } catch (error) {
      if (!hasErrorCode(error, 'UNAUTHENTICATED')) {
        isResponseLostRef.current = hasErrorKind(error, 'network') || hasErrorKind(error, 'timeout')
      }
      if (!isDeletedWithoutResponse()) throw error
    }
    await finishDeletion()
  }, callbacks)
}
