import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { useDeviceAlertConsent } from '@/alerts/useDeviceAlertConsent'
import { TextButton } from '@/components/buttons/TextButton'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/list/ListRow'
import { spacing } from '@/config/theme'
import { useConfirm } from '@/context/ConfirmContext'
import { useOptimisticUser } from '@/hooks/useAccount'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import { describeConsent } from '@/screens/account/describeConsent'
import type { Consent } from '@/types/api'
import { requireOnline } from '@/utils/requireOnline'

interface DeviceAlertConsentRowProps {
  consent?: Consent
}

/** Withdraws the consent. Giving it needs the system prompt, which Notification settings owns. */
export const DeviceAlertConsentRow = ({ consent }: DeviceAlertConsentRowProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const { pushOptIn } = useOptimisticUser()
  const confirm = useConfirm()
  const { disableAlerts } = useDeviceAlertConsent()

  const withdrawConsent = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: translate('account.consents.withdrawTitle'),
      body: translate('account.consents.withdrawBody'),
      confirmLabel: translate('account.consents.withdrawConfirm'),
      cancelLabel: translate('account.consents.withdrawCancel'),
      isDestructive: true,
    })
    if (isConfirmed) await disableAlerts()
  }

  const textProps = {
    title: translate('account.consents.deviceAlerts'),
    subtitle: consent ? describeConsent(consent) : translate('account.consents.notGiven'),
  }

  if (!pushOptIn) {
    return (
      <ListRow
        {...textProps}
        leading={<IconTile icon="notifications-off" tone="neutral" />}
        hasChevron
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    )
  }

  return (
    <ListRow {...textProps} leading={<IconTile icon="notifications" tone="warning" />}>
      <TextButton
        label={translate('account.consents.withdraw')}
        style={styles.withdrawButton}
        onPress={requireOnline(withdrawConsent)}
      />
    </ListRow>
  )
}

const styles = StyleSheet.create({
  withdrawButton: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
})
