import type { ReactElement } from 'react'
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form'

import { FootNote } from '@/components/FootNote'
import { DateField } from '@/components/form/DateField'
import { FormScreen } from '@/components/layout/FormScreen'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { useNow } from '@/context/ClockContext'
import { useGateways } from '@/context/GatewaysContext'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useFormSubmit } from '@/hooks/useFormSubmit'
import { useHolidayRegions } from '@/hooks/useHolidays'
import { useCreateSettlement } from '@/hooks/useSettlementMutations'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { RolePicker } from '@/screens/members/RolePicker'
import { ROLES } from '@/screens/members/roles'
import { AddressField } from '@/screens/settlements/form/AddressField'
import { HolidayRegionField } from '@/screens/settlements/form/HolidayRegionField'
import { PriceFields } from '@/screens/settlements/form/PriceFields'
import { toPropertyBody, type PropertyValues } from '@/screens/settlements/form/propertyValues'
import { TargetDateNotice } from '@/screens/settlements/TargetDateNotice'
import { validateTargetDate } from '@/screens/settlements/validateTargetDate'
import type { Role } from '@/types/api'
import { createFieldErrorHandler } from '@/utils/fieldErrors'

interface SettlementValues extends PropertyValues {
  targetDate: string
  role: Role
}

export const CreateSettlementScreen = ({
  navigation,
}: RootScreenProps<'CreateSettlement'>): ReactElement => {
  const now = useNow()
  const { device } = useGateways()
  const form = useForm<SettlementValues>({
    defaultValues: {
      address: '',
      targetDate: '',
      price: '',
      currency: device.getCurrencyCode(),
      role: 'Buyer',
    },
  })
  const [chosenDate, chosenRegion] = useWatch({
    control: form.control,
    name: ['targetDate', 'holidayRegion'],
  })
  const suggestedRegion = useHolidayRegions().data?.suggestedCode ?? null
  const holidayRegion = chosenRegion === undefined ? suggestedRegion : chosenRegion
  const releaseGuard = useDiscardGuard(form.formState.isDirty)
  const creation = useCreateSettlement({
    onSuccess: ({ id }) => {
      releaseGuard()
      navigation.replace('Settlement', { settlementId: id })
    },
    onError: createFieldErrorHandler(form),
  })

  const submitForm = useFormSubmit(form, ({ targetDate, role, ...values }, reportFailure) =>
    creation.submit(
      {
        ...toPropertyBody({ ...values, holidayRegion }),
        targetDate,
        role,
        timeZone: device.getTimeZone(),
      },
      reportFailure,
    ),
  )

  return (
    <FormScreen
      footer={
        <OnlineButton
          label={translate('settlements.create.submit')}
          isLoading={creation.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormProvider {...form}>
        <AddressField />
        <DateField
          control={form.control}
          name="targetDate"
          label={translate('settlements.form.targetDate')}
          helperText={translate('settlements.form.targetDateHelp')}
          minimumDate={now}
          rules={{ validate: validateTargetDate }}
        />
        <TargetDateNotice date={chosenDate} holidayRegion={holidayRegion} />
        <PriceFields />
      </FormProvider>
      <Controller
        control={form.control}
        name="role"
        render={({ field: { value, onChange } }) => (
          <RolePicker
            label={translate('settlements.form.role')}
            roles={ROLES}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <HolidayRegionField
        value={holidayRegion}
        onChange={(code) => form.setValue('holidayRegion', code, { shouldDirty: true })}
      />
      <FootNote icon="group" text={translate('settlements.create.ownerNote')} isCentered />
    </FormScreen>
  )
}
