import type { ReactElement } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { IconButton } from '@/components/buttons/IconButton'
import { Icon } from '@/components/Icon'
import { getSurfaceStyle } from '@/components/styles'
import { radii, sizes, spacing, typography } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string
  value: string
  onChange: (value: string) => void
}

export const SearchField = ({ label, value, onChange }: SearchFieldProps): ReactElement => {
  const theme = useTheme()
  const { neutral, primary } = theme.tones

  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={neutral.color}
        cursorColor={primary.color}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          styles.input,
          value !== '' && styles.inputWithClearButton,
          getSurfaceStyle(theme),
          { color: theme.colors.text },
        ]}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" color={neutral.color} size={22} />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            tone="neutral"
            label={translate('common.form.clearSearch')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: sizes.touchTarget,
    paddingLeft: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  inputWithClearButton: { paddingRight: sizes.touchTarget },
  searchIcon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
})
