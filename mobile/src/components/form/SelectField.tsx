import { useState, type ReactElement } from 'react'
import { useController, type FieldPath, type FieldValues } from 'react-hook-form'

import { PickerInput } from '@/components/form/PickerInput'
import type { FieldProps } from '@/components/form/types'
import { OptionSheet, type SheetOption } from '@/components/overlays/OptionSheet'

interface SelectFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FieldProps<Values, Name> {
  options: readonly SheetOption<string>[]
}

export const SelectField = <Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  options,
  ...inputProps
}: SelectFieldProps<Values, Name>): ReactElement => {
  const { field, fieldState } = useController({ control, name, rules })
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = options.find((option) => option.value === field.value)

  return (
    <>
      <PickerInput
        {...inputProps}
        icon="expand-more"
        valueText={selectedOption?.label ?? ''}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<string>
        isVisible={isOpen}
        title={inputProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
