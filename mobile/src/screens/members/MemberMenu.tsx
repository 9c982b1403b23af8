import { useState, type ReactElement } from 'react'

import { IconButton } from '@/components/buttons/IconButton'
import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet'
import { useConfirm } from '@/context/ConfirmContext'
import { useRevokeMember, useTransferOwnership } from '@/hooks/useMembers'
import { translate } from '@/lang/i18n'
import type { Member, Settlement } from '@/types/api'
import { requireOnline } from '@/utils/requireOnline'
import { showSuccessToast } from '@/utils/toast'

interface MemberMenuProps {
  member: Member
  settlement: Settlement
}

const OPERATIONS = [
  { key: 'transfer', permission: 'canTransferOwnership', icon: 'manage-accounts' },
  { key: 'revoke', permission: 'canRevoke', icon: 'person-remove' },
] as const

type OperationKey = (typeof OPERATIONS)[number]['key']

export const MemberMenu = ({ member, settlement }: MemberMenuProps): ReactElement => {
  const confirm = useConfirm()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const mutations = {
    transfer: useTransferOwnership(settlement.id),
    revoke: useRevokeMember(settlement.id),
  }
  const name = member.displayName

  const runOperation = async (key: OperationKey): Promise<void> => {
    const isConfirmed = await confirm({
      title: translate(`members.${key}.title`, { name }),
      body: translate(`members.${key}.body`),
      confirmLabel: translate(`members.${key}.action`),
      isDestructive: key === 'revoke',
    })

    // Success unmounts this menu, after which an `onSuccess` callback would not run.
    if (isConfirmed && (await mutations[key].submit(member.userId))) {
      showSuccessToast(translate(`members.${key}.done`, { name }))
    }
  }

  const actions = OPERATIONS.filter(({ permission }) => settlement.permissions[permission]).map(
    ({ key, icon }): SheetAction => ({
      label: translate(`members.${key}.action`),
      subtitle: translate(`members.${key}.help`),
      icon,
      isDestructive: key === 'revoke',
      onPress: () => runOperation(key),
    }),
  )

  return (
    <>
      <IconButton
        icon="more-vert"
        tone="neutral"
        label={translate('members.row.options', { name })}
        isLoading={mutations.transfer.isPending || mutations.revoke.isPending}
        onPress={requireOnline(() => setIsSheetVisible(true))}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={name}
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  )
}
