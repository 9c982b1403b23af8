import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Avatar } from '@/components/Avatar'
import { TextButton } from '@/components/buttons/TextButton'
import { Card } from '@/components/layout/Card'
import { OfflineNote } from '@/components/sync/OfflineNote'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useApproveMember } from '@/hooks/useMembers'
import { translate } from '@/lang/i18n'
import { getRoleNoun } from '@/screens/members/roles'
import type { Member, Settlement } from '@/types/api'

interface ApprovalCardProps {
  settlement: Settlement
  member: Member
  /** The number of documents that the approval would show to `member`. */
  documentCount: number
  /** Omit it to hide "Not now". */
  onDismiss?: () => void
}

const describeInviter = ({ members }: Settlement, { invitedBy }: Member): string => {
  const inviter = members.find(({ userId }) => userId === invitedBy)
  if (!inviter) return translate('members.approval.invitedByFormerMember')

  return inviter.role === 'Buyer'
    ? translate('members.approval.invitedWithDisclosedCode')
    : translate('members.approval.invitedBy', { name: inviter.shortName })
}

export const ApprovalCard = ({
  settlement,
  member,
  documentCount: count,
  onDismiss,
}: ApprovalCardProps): ReactElement => {
  const isOnline = useIsOnline()
  const { userId, displayName, shortName: name, role } = member
  const approval = useApproveMember(settlement.id, {
    successMessage: translate('members.approval.done', { name }),
  })

  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <Avatar name={displayName} role={role} />
        <View style={styles.text}>
          <Text role="heading" variant="bodyStrong">
            {translate('members.approval.title', { name: displayName, role: getRoleNoun(role) })}
          </Text>
          <Text variant="caption" tone="neutral">
            {`${describeInviter(settlement, member)} ${translate('members.approval.body', { name, count })}`}
          </Text>
        </View>
      </View>
      <OfflineNote text={translate('members.approval.offline')} />
      <View style={styles.actions}>
        {onDismiss && (
          <TextButton
            tone="neutral"
            label={translate('members.approval.dismiss')}
            aria-label={translate('members.approval.dismissLabel', { name })}
            disabled={approval.isPending}
            onPress={onDismiss}
          />
        )}
        <TextButton
          label={translate('members.approval.approve', { count })}
          disabled={!isOnline || approval.isPending}
          onPress={() => approval.submit(userId)}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  message: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
  },
})
