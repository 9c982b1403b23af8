import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useController, type FieldPath, type FieldValues } from 'react-hook-form'

import { TextButton } from '@/components/buttons/TextButton'
import type { FieldProps } from '@/components/form/types'
import { CheckboxRow } from '@/components/list/CheckboxRow'
import { translate } from '@/lang/i18n'
import type { LegalTextKey, RootNavigation } from '@/navigation/types'

interface ConsentFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends Pick<FieldProps<Values, Name>, 'control' | 'name' | 'rules' | 'label'> {
  textKey: LegalTextKey
}

/** A checkbox row with a link to its legal text. The form shows its error message. */
export const ConsentField = <Values extends FieldValues, Name extends FieldPath<Values>>({
  label,
  textKey,
  ...controllerProps
}: ConsentFieldProps<Values, Name>): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const { field, fieldState } = useController(controllerProps)
  const title = translate(`legal.texts.${textKey}.title`)

  return (
    <CheckboxRow
      title={label}
      titleTone={fieldState.invalid ? 'danger' : undefined}
      titleLineCount={4}
      value={field.value}
      onChange={field.onChange}
      trailingControl={
        <TextButton
          label={translate('auth.register.read')}
          aria-label={translate('auth.register.readLabel', { title })}
          onPress={() => navigation.navigate('LegalText', { textKey })}
        />
      }
    />
  )
}
