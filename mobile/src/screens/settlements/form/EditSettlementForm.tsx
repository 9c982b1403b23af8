import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Controller, FormProvider, useForm } from 'react-hook-form'

import { FormScreen } from '@/components/layout/FormScreen'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { useUpdateSettlement } from '@/hooks/useSettlementMutations'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import { pickChangedFields } from '@/offline/edits/changedFields'
import { AddressField } from '@/screens/settlements/form/AddressField'
import { CancellationSection } from '@/screens/settlements/form/CancellationSection'
import { HolidayRegionField } from '@/screens/settlements/form/HolidayRegionField'
import { formatPriceInput } from '@/screens/settlements/form/parsePrice'
import { PriceFields } from '@/screens/settlements/form/PriceFields'
import { toPropertyBody, type PropertyValues } from '@/screens/settlements/form/propertyValues'
import type { Settlement } from '@/types/api'
import { createFieldErrorHandler } from '@/utils/fieldErrors'
import { showSuccessToast } from '@/utils/toast'

interface EditSettlementFormProps {
  settlement: Settlement
}

export const EditSettlementForm = ({ settlement }: EditSettlementFormProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const { id, address, price, currency, holidayRegion, permissions } = settlement
  const form = useForm<PropertyValues>({
    values: { address, price: formatPriceInput(price), currency, holidayRegion },
    resetOptions: { keepDirtyValues: true },
  })
  const releaseGuard = useDiscardGuard(form.formState.isDirty)

  const closeForm = (): void => {
    releaseGuard()
    navigation.goBack()
  }

  const update = useUpdateSettlement(id, {
    onSuccess: () => {
      closeForm()
      showSuccessToast(translate('settlements.edit.saved'))
    },
    onError: createFieldErrorHandler(form),
  })
  const submitForm = useFormSubmit(form, (values, reportFailure) =>
    update.submit(pickChangedFields(settlement, toPropertyBody(values)), reportFailure),
  )

  return (
    <FormScreen
      footer={
        <OnlineButton
          label={translate('settlements.edit.submit')}
          isLoading={update.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormProvider {...form}>
        <AddressField />
        <PriceFields />
        <Controller
          control={form.control}
          name="holidayRegion"
          render={({ field: { value, onChange } }) => (
            <HolidayRegionField value={value} onChange={onChange} />
          )}
        />
      </FormProvider>
      {permissions.canCancel && <CancellationSection settlementId={id} onCancelled={closeForm} />}
    </FormScreen>
  )
}
