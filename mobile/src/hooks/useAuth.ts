import { useConfirm } from '@/context/ConfirmContext'
import { useHttp, useSessionManager, useSyncEngine } from '@/context/SessionContext'
import {
  useServerMutation,
  type MutationCallbacks,
  type ServerMutation,
} from '@/hooks/useServerMutation'
import { usePasswordSubmission } from '@/hooks/useSubmission'
import { translate } from '@/lang/i18n'
import {
  confirmPasswordReset,
  logIn,
  registerUser,
  requestPasswordReset,
} from '@/services/authService'
import type { LoginBody, RegisterBody, ResetConfirmBody, ResetRequestBody } from '@/types/api'

/** On success the navigator switches to Home by itself. */
export const useSignIn = (callbacks?: MutationCallbacks<LoginBody>): ServerMutation<LoginBody> => {
  const manager = useSessionManager()
  return useServerMutation(
    async (body) => manager.signIn(await logIn(manager.http, body)),
    callbacks,
  )
}

/** On success the navigator switches to Home by itself. */
export const useRegister = (
  callbacks?: MutationCallbacks<RegisterBody>,
): ServerMutation<RegisterBody> => {
  const manager = useSessionManager()
  const sendRegistration = usePasswordSubmission(registerUser)
  return useServerMutation(async (body) => manager.signIn(await sendRegistration(body)), callbacks)
}

export const useRequestPasswordReset = (
  callbacks?: MutationCallbacks<ResetRequestBody>,
): ServerMutation<ResetRequestBody> => {
  const http = useHttp()
  return useServerMutation((body) => requestPasswordReset(http, body), callbacks)
}

export const useConfirmPasswordReset = (
  callbacks?: MutationCallbacks<ResetConfirmBody>,
): ServerMutation<ResetConfirmBody> =>
  useServerMutation(usePasswordSubmission(confirmPasswordReset), callbacks)

/** Returns a function that signs out, after a confirmation if unsaved edits would be lost. */
export const useSignOut = (): (() => Promise<void>) => {
  const manager = useSessionManager()
  const { queue, uploadCancellations } = useSyncEngine()
  const confirm = useConfirm()

  const confirmLoss = (editCount: number): Promise<boolean> =>
    confirm({
      title: translate('sync.signOut.title'),
      body: translate('sync.signOut.body', { count: editCount }),
      confirmLabel: translate('sync.signOut.confirm'),
      cancelLabel: translate('sync.signOut.cancel'),
      isDestructive: true,
    })

  return async () => {
    const editCount = queue.countUnsavedEdits() + uploadCancellations.countPending()
    if (editCount === 0 || (await confirmLoss(editCount))) await manager.signOut()
  }
}
