import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { HouseIllustration } from '@/components/illustrations/HouseIllustration'
import { Card } from '@/components/layout/Card'
import { RoleChip } from '@/components/RoleChip'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useIsShortWindow } from '@/hooks/useIsShortWindow'
import { translate } from '@/lang/i18n'
import type { InvitePreview } from '@/types/api'
import { splitAddress } from '@/utils/address'
import { joinLabels } from '@/utils/text'

interface InvitePreviewCardProps {
  preview: InvitePreview
  isJoining: boolean
  onJoin: () => unknown
}

/** Its button is not in the footer, where the second tap of a double tap on Continue would land. */
export const InvitePreviewCard = ({
  preview: { address, inviter, role },
  isJoining,
  onJoin,
}: InvitePreviewCardProps): ReactElement => {
  const isShortWindow = useIsShortWindow()
  const { firstLine, locality } = splitAddress(address)
  const invitation = translate('members.join.invitation', { name: inviter.displayName })

  useAnnouncement(joinLabels(firstLine, invitation, translate(`common.roles.${role}`)))

  return (
    <Card>
      <View style={styles.property}>
        {!isShortWindow && <HouseIllustration />}
        <Text role="heading" variant="title" style={styles.text}>
          {firstLine}
        </Text>
        {locality ? (
          <Text tone="neutral" style={styles.text}>
            {locality}
          </Text>
        ) : null}
      </View>
      <View style={styles.invitation}>
        <Text style={styles.text}>{invitation}</Text>
        <RoleChip role={role} />
      </View>
      <OnlineButton
        label={translate('members.join.submit')}
        isLoading={isJoining}
        onPress={onJoin}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  property: { alignItems: 'center', gap: spacing.xs },
  text: { textAlign: 'center' },
  invitation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
})
