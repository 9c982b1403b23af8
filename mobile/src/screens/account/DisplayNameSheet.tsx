import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'

import { BottomSheet } from '@/components/overlays/BottomSheet'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useUser } from '@/context/SessionContext'
import { useUpdateUser } from '@/hooks/useAccount'
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { translate } from '@/lang/i18n'
import { DisplayNameField } from '@/screens/auth/DisplayNameField'
import { createFieldErrorHandler } from '@/utils/fieldErrors'

interface DisplayNameSheetProps {
  onClose: () => void
}

export const DisplayNameSheet = ({ onClose }: DisplayNameSheetProps): ReactElement => {
  const { displayName } = useUser()
  const confirmDiscard = useConfirmDiscard()
  const form = useForm({ defaultValues: { displayName } })
  const { isDirty } = form.formState
  const updateUser = useUpdateUser({ onSuccess: onClose, onError: createFieldErrorHandler(form) })
  const submitForm = useFormSubmit(form, updateUser.submit)

  const closeSheet = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose()
  }

  return (
    <BottomSheet
      isVisible
      title={translate('account.editName')}
      onClose={closeSheet}
      footer={
        <OnlineButton
          label={translate('common.save')}
          isLoading={updateUser.isPending}
          onPress={submitForm}
        />
      }
    >
      <DisplayNameField
        control={form.control}
        name="displayName"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  )
}
