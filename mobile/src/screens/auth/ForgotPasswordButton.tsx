import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { TextButton } from '@/components/buttons/TextButton'
import { spacing } from '@/config/theme'
import { translate } from '@/lang/i18n'

interface ForgotPasswordButtonProps {
  onPress: () => void
}

export const ForgotPasswordButton = ({ onPress }: ForgotPasswordButtonProps): ReactElement => (
  <TextButton
    label={translate('auth.signIn.forgotPassword')}
    style={styles.button}
    onPress={onPress}
  />
)

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginTop: -spacing.sm },
})
