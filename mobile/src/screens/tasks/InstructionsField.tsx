import { useState, type ReactElement } from 'react'
import { useFormContext } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import { TextButton } from '@/components/buttons/TextButton'
import { TextField } from '@/components/form/TextField'
import { spacing } from '@/config/theme'
import { translate } from '@/lang/i18n'
import { buildTextRules, characterLimits } from '@/utils/validation'

/** Edits `description` of the enclosing form. It is a button until needed, to keep the form short. */
export const InstructionsField = (): ReactElement => {
  const { control, formState } = useFormContext<{ description: string }>()
  const [isAdded, setIsAdded] = useState(false)

  if (!isAdded && !formState.defaultValues?.description) {
    return (
      <TextButton
        icon="notes"
        label={translate('tasks.form.addInstructions')}
        style={styles.button}
        onPress={() => setIsAdded(true)}
      />
    )
  }

  return (
    <TextField
      control={control}
      name="description"
      label={translate('tasks.form.instructions')}
      rules={buildTextRules({ maxCharacters: characterLimits.note })}
      autoCapitalize="sentences"
      autoFocus={isAdded}
      multiline
    />
  )
}

const styles = StyleSheet.create({
  // The touch target extends into the surrounding gaps.
  button: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
})
