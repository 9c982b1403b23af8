import type { ReactElement } from 'react'
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native'

import { IconButton } from '@/components/buttons/IconButton'
import { FieldMessage } from '@/components/form/FieldMessage'
import { radii, sizes, spacing, typography } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import { formatNumber } from '@/utils/locale'
import { countCharacters } from '@/utils/text'
import { characterLimits } from '@/utils/validation'

interface MessageComposerProps {
  /** Also the placeholder. */
  label: string
  text: string
  /** False while the thread is read-only, or could not show an unsent message. */
  canSend: boolean
  autoFocus?: boolean
  onChange: (text: string) => void
  /** Receives the trimmed text. */
  onSend: (body: string) => void
}

export const MessageComposer = ({
  label,
  text,
  canSend,
  autoFocus,
  onChange,
  onSend,
}: MessageComposerProps): ReactElement => {
  const { colors, tones } = useTheme()
  const { fontScale } = useWindowDimensions()
  const singleLineHeight = sizes.touchTarget + typography.body.lineHeight * (fontScale - 1)
  const body = text.trim()
  const characterCount = countCharacters(body)
  const isTooLong = characterCount > characterLimits.note
  const counts = {
    characterCount: formatNumber(characterCount),
    limit: formatNumber(characterLimits.note),
  }

  return (
    <View>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={tones.neutral.color}
          cursorColor={tones.primary.color}
          autoFocus={autoFocus}
          multiline
          value={text}
          onChangeText={onChange}
          style={[
            styles.input,
            {
              color: colors.text,
              backgroundColor: colors.background,
              borderColor: isTooLong ? tones.danger.color : colors.border,
            },
            text === '' && { height: singleLineHeight },
          ]}
        />
        <IconButton
          icon="send"
          label={translate('propertyQueries.thread.send')}
          isFilled
          disabled={!canSend || body === '' || isTooLong}
          onPress={() => onSend(body)}
        />
      </View>
      {body !== '' && (
        <FieldMessage
          error={isTooLong ? translate('common.form.tooLong', counts) : undefined}
          counterText={translate('common.form.characterCount', counts)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - 1,
    borderWidth: 1,
    borderRadius: radii.overlay,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
})
