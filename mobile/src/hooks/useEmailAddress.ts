import type { AxiosInstance } from 'axios'

import { useHttp, useSessionManager, useUser } from '@/context/SessionContext'
import {
  useServerMutation,
  type MutationCallbacks,
  type ServerMutation,
} from '@/hooks/useServerMutation'
import { translate } from '@/lang/i18n'
import {
  cancelEmailChange,
  changeEmail,
  confirmEmail,
  resendEmailConfirmation,
} from '@/services/accountService'
import type { ChangeEmailBody, ConfirmEmailBody, User } from '@/types/api'
import { showSuccessToast } from '@/utils/toast'

/** A write whose response is the whole user, which replaces the saved one. */
const useUserMutation = <Variables>(
  sendRequest: (http: AxiosInstance, variables: Variables) => Promise<User>,
  callbacks: MutationCallbacks<Variables, User>,
): ServerMutation<Variables> => {
  const manager = useSessionManager()

  return useServerMutation(async (variables) => {
    const user = await sendRequest(manager.http, variables)
    await manager.saveUser(user)
    return user
  }, callbacks)
}

/** Returns the address that awaits confirmation, if any. */
export const getUnconfirmedEmail = ({
  email,
  isEmailConfirmed,
  pendingEmail,
}: User): string | null => (isEmailConfirmed ? pendingEmail : email)

export const useChangeEmail = (
  callbacks: MutationCallbacks<ChangeEmailBody, User>,
): ServerMutation<ChangeEmailBody> => useUserMutation(changeEmail, callbacks)

export const useCancelEmailChange = (
  callbacks: MutationCallbacks<void, User>,
): ServerMutation<void> => useUserMutation(cancelEmailChange, callbacks)

export const useConfirmEmail = (
  callbacks: MutationCallbacks<ConfirmEmailBody, User>,
): ServerMutation<ConfirmEmailBody> => useUserMutation(confirmEmail, callbacks)

/** Confirms with a toast that names the address. */
export const useResendConfirmation = (): ServerMutation<void> => {
  const http = useHttp()
  const { email, pendingEmail } = useUser()

  return useServerMutation(() => resendEmailConfirmation(http), {
    onSuccess: () => showSuccessToast(translate('email.resent'), pendingEmail ?? email),
  })
}
