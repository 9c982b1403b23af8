import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { EmptyState } from '@/components/states/EmptyState'
import { useUser } from '@/context/SessionContext'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { getUnconfirmedEmail, useCancelEmailChange } from '@/hooks/useEmailAddress'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { ConfirmEmailForm } from '@/screens/email/ConfirmEmailForm'
import { showSuccessToast } from '@/utils/toast'

export const ConfirmEmailScreen = ({
  navigation,
  route,
}: RootScreenProps<'ConfirmEmail'>): ReactElement => {
  const user = useUser()
  const email = getUnconfirmedEmail(user)
  const linkCode = route.params?.code
  // The screen owns this mutation, because the form unmounts before a cancellation's `onSuccess` would run.
  const cancellation = useCancelEmailChange({
    onSuccess: () => {
      navigation.goBack()
      showSuccessToast(translate('email.confirm.cancelled'), user.email)
    },
  })
  useAnnouncement(email ? undefined : translate('email.confirm.doneTitle'))

  if (email) {
    return (
      <ConfirmEmailForm
        key={linkCode}
        email={email}
        linkCode={linkCode}
        onCancelChange={() => cancellation.submit()}
      />
    )
  }

  return (
    <ScrollScreen>
      <EmptyState
        illustration={<IconTile icon="mark-email-read" tone="success" size={72} />}
        title={translate('email.confirm.doneTitle')}
        body={translate('email.confirm.doneBody', { email: user.email })}
        primaryAction={{ label: translate('email.confirm.done'), onPress: navigation.goBack }}
      />
    </ScrollScreen>
  )
}
