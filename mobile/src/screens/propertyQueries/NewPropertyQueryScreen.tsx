import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'

import { TextField } from '@/components/form/TextField'
import { FormScreen } from '@/components/layout/FormScreen'
import { Notice } from '@/components/Notice'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useFormDraft } from '@/hooks/useFormDraft'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { useCreatePropertyQuery } from '@/hooks/usePropertyQueries'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { createFieldErrorHandler } from '@/utils/fieldErrors'
import { buildTextRules, characterLimits } from '@/utils/validation'

export const NewPropertyQueryScreen = ({
  navigation,
  route,
}: RootScreenProps<'NewPropertyQuery'>): ReactElement => {
  const { settlementId } = route.params
  const form = useForm({ defaultValues: { title: '', body: '' } })
  const { attemptStore, removeDraft } = useFormDraft(form, settlementId, 'newQuery')
  const releaseGuard = useDiscardGuard(form.formState.isDirty, removeDraft)

  const creation = useCreatePropertyQuery(attemptStore, {
    onSuccess: ({ id }) => {
      removeDraft()
      releaseGuard()
      navigation.replace('PropertyQueryThread', { settlementId, queryId: id })
    },
    onError: createFieldErrorHandler(form),
  })
  const submitForm = useFormSubmit(form, ({ title, body }, reportFailure) =>
    creation.submit({ settlementId, title: title.trim(), body: body.trim() }, reportFailure),
  )

  return (
    <FormScreen
      footer={
        <OnlineButton
          label={translate('propertyQueries.form.submit')}
          offlineReason={translate('propertyQueries.form.offline')}
          isLoading={creation.isPending}
          onPress={submitForm}
        />
      }
    >
      <TextField
        control={form.control}
        name="title"
        label={translate('propertyQueries.form.title')}
        helperText={translate('propertyQueries.form.titleHint')}
        rules={buildTextRules({
          requiredMessage: translate('propertyQueries.form.titleRequired'),
          maxCharacters: characterLimits.title,
        })}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <TextField
        control={form.control}
        name="body"
        label={translate('propertyQueries.form.body')}
        rules={buildTextRules({
          requiredMessage: translate('propertyQueries.form.bodyRequired'),
          maxCharacters: characterLimits.note,
        })}
        maxCharacters={characterLimits.note}
        multiline
      />
      <Notice tone="primary" icon="group" body={translate('propertyQueries.form.visibility')} />
    </FormScreen>
  )
}
