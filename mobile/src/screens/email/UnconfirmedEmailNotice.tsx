import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { TextButton } from '@/components/buttons/TextButton'
import { IconTile } from '@/components/IconTile'
import { Card } from '@/components/layout/Card'
import { DetailRow } from '@/components/list/DetailRow'
import { spacing } from '@/config/theme'
import { useUser } from '@/context/SessionContext'
import { getUnconfirmedEmail, useResendConfirmation } from '@/hooks/useEmailAddress'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import { requireOnline } from '@/utils/requireOnline'

export const UnconfirmedEmailNotice = (): ReactElement | null => {
  const navigation = useNavigation<RootNavigation>()
  const resend = useResendConfirmation()
  const user = useUser()
  const email = getUnconfirmedEmail(user)
  if (!email) return null

  return (
    <Card style={styles.card}>
      <DetailRow
        leading={<IconTile icon="mark-email-unread" tone="neutral" />}
        title={translate(user.pendingEmail ? 'email.notice.pendingTitle' : 'email.notice.title')}
        subtitle={email}
      />
      <View style={styles.actions}>
        <TextButton
          label={translate('email.notice.change')}
          aria-label={translate('email.notice.changeLabel')}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <TextButton
          label={translate('email.notice.resend')}
          aria-label={translate('email.notice.resendLabel')}
          disabled={resend.isPending}
          onPress={requireOnline(() => resend.submit())}
        />
        <TextButton
          label={translate('email.notice.confirm')}
          aria-label={translate('email.notice.confirmLabel')}
          onPress={() => navigation.navigate('ConfirmEmail')}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.md, paddingBottom: 0 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
  },
})
