import { useState, type ReactElement } from 'react'

import { IconButton } from '@/components/buttons/IconButton'
import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet'
import { useConfirm } from '@/context/ConfirmContext'
import { useRevokeMember, useTakeOverTasks, useTransferOwnership } from '@/hooks/useMembers'
import { translate } from '@/lang/i18n'
import { DepartureSheet } from '@/screens/members/DepartureSheet'
import type { MemberOperation } from '@/screens/members/memberOperations'
import type { Member, Settlement } from '@/types/api'
import type { IconName } from '@/types/ui'
import { requireOnline } from '@/utils/requireOnline'

interface MemberMenuProps {
  member: Member
  settlement: Settlement
  operations: MemberOperation[]
}

const ICONS: Record<MemberOperation, IconName> = {
  takeOver: 'swap-horiz',
  transfer: 'manage-accounts',
  revoke: 'person-remove',
}

export const MemberMenu = ({ member, settlement, operations }: MemberMenuProps): ReactElement => {
  const confirm = useConfirm()
  const [openSheet, setOpenSheet] = useState<'actions' | 'revoke'>()
  const { userId, displayName: name } = member
  const getCallbacks = (operation: MemberOperation): { successMessage: string } => ({
    successMessage: translate(`members.${operation}.done`, { name }),
  })
  const mutations = {
    takeOver: useTakeOverTasks(settlement.id, getCallbacks('takeOver')),
    transfer: useTransferOwnership(settlement.id, getCallbacks('transfer')),
    revoke: useRevokeMember(settlement.id, getCallbacks('revoke')),
  }
  const closeSheet = (): void => setOpenSheet(undefined)

  const startOperation = async (operation: MemberOperation): Promise<void> => {
    if (operation === 'revoke') return setOpenSheet('revoke')

    const isConfirmed = await confirm({
      title: translate(`members.${operation}.title`, { name }),
      body: translate(`members.${operation}.body`),
      confirmLabel: translate(`members.${operation}.action`),
    })
    if (isConfirmed) await mutations[operation].submit(userId)
  }

  const actions = operations.map((operation): SheetAction => ({
    label: translate(`members.${operation}.action`),
    subtitle: translate(`members.${operation}.help`),
    icon: ICONS[operation],
    isDestructive: operation === 'revoke',
    onPress: () => startOperation(operation),
  }))

  return (
    <>
      <IconButton
        icon="more-vert"
        tone="neutral"
        label={translate('members.row.options', { name })}
        isLoading={Object.values(mutations).some(({ isPending }) => isPending)}
        onPress={requireOnline(() => setOpenSheet('actions'))}
      />
      <ActionSheet
        isVisible={openSheet === 'actions'}
        title={name}
        actions={actions}
        onClose={closeSheet}
      />
      {openSheet === 'revoke' && (
        <DepartureSheet
          kind="revoke"
          member={member}
          settlement={settlement}
          isPending={mutations.revoke.isPending}
          onConfirm={(successorId) => mutations.revoke.submit({ userId, successorId })}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
