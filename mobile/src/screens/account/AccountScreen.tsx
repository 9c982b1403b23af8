import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { IconTile } from '@/components/IconTile'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { Section } from '@/components/layout/Section'
import { ListRow } from '@/components/list/ListRow'
import { RowGroup } from '@/components/list/RowGroup'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { useGateways } from '@/context/GatewaysContext'
import { useSignOut } from '@/hooks/useAuth'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { PrivacyCentreRow } from '@/screens/account/PrivacyCentreRow'
import { ProfileCard } from '@/screens/account/ProfileCard'
import { UnconfirmedEmailNotice } from '@/screens/email/UnconfirmedEmailNotice'

export const AccountScreen = ({ navigation }: RootScreenProps<'Account'>): ReactElement => {
  const { device } = useGateways()
  const signOut = useSignOut()

  return (
    <ScrollScreen>
      <ProfileCard />
      <UnconfirmedEmailNotice />
      <Section title={translate('account.settingsSection')}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="notifications" tone="warning" />}
            title={translate('account.notificationSettings.title')}
            subtitle={translate('account.notificationSettings.hint')}
            hasChevron
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            leading={<IconTile icon="mail" tone="success" />}
            title={translate('email.change.title')}
            subtitle={translate('email.change.hint')}
            hasChevron
            onPress={() => navigation.navigate('ChangeEmail')}
          />
          <ListRow
            leading={<IconTile icon="lock" />}
            title={translate('account.changePassword.title')}
            subtitle={translate('account.changePassword.hint')}
            hasChevron
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </RowGroup>
      </Section>
      <Section title={translate('account.privacySection')}>
        <RowGroup>
          <PrivacyCentreRow />
          <ListRow
            leading={<IconTile icon="gavel" tone="violet" />}
            title={translate('legal.title')}
            subtitle={translate('legal.hint')}
            hasChevron
            onPress={() => navigation.navigate('LegalHub')}
          />
        </RowGroup>
      </Section>
      <View style={styles.signOut}>
        <Button
          variant="outlined"
          icon="logout"
          label={translate('account.signOut')}
          onPress={signOut}
        />
        <Text variant="caption" tone="neutral" style={styles.note}>
          {translate('account.signOutNote')}
        </Text>
      </View>
      <Text variant="caption" tone="neutral" style={[styles.note, styles.version]}>
        {translate('account.appVersion', { version: device.appVersion })}
      </Text>
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({
  signOut: { gap: spacing.sm, paddingTop: spacing.md },
  note: { paddingHorizontal: spacing.xl, textAlign: 'center' },
  version: { marginTop: 'auto' },
})
