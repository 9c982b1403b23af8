import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { TextButton } from '@/components/buttons/TextButton'
import { DateFlags } from '@/components/DateFlags'
import { IconTile } from '@/components/IconTile'
import { DetailRow } from '@/components/list/DetailRow'
import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { useDateFlags } from '@/hooks/useDateFlags'
import { useEditActions } from '@/hooks/useEdits'
import { translate } from '@/lang/i18n'
import { formatAlternativeNames } from '@/screens/members/memberNames'
import { getStageUrgency } from '@/screens/stages/getStageUrgency'
import { StageDatePicker } from '@/screens/stages/StageDatePicker'
import type { StageProps } from '@/screens/stages/types'
import type { Stage } from '@/types/api'
import { formatDate } from '@/utils/dateFormat'
import { formatDueStatus } from '@/utils/relativeTime'
import { urgencyIcons, urgencyTones, type Urgency } from '@/utils/urgency'

const describeDueDate = (stage: Stage, urgency: Urgency | undefined, now: Date): string => {
  const { dueAt } = stage
  if (!dueAt) return translate('stages.dueDate.noReminders')

  return urgency ? formatDueStatus({ ...stage, dueAt }, now) : translate('stages.dueDate.label')
}

export const StageDueDateRow = ({ settlement, stage }: StageProps): ReactElement => {
  const now = useNow()
  const { updateStage } = useEditActions()
  const [overlay, setOverlay] = useState<'menu' | 'picker' | null>(null)
  const { dueDate, permissions, schedulerIds } = stage
  const urgency = getStageUrgency(settlement, stage, now)
  const flags = useDateFlags(urgency ? dueDate : null, settlement)
  const names = formatAlternativeNames(settlement.members, schedulerIds, useUser().id)
  const showsSchedulers =
    !permissions.canSetDueDate && stage.status !== 'Complete' && settlement.status === 'Active'

  const menuActions: SheetAction[] = [
    { label: translate('stages.dueDate.pick'), icon: 'event', onPress: () => setOverlay('picker') },
    {
      label: translate('stages.dueDate.remove'),
      subtitle: translate('stages.dueDate.removeHelp'),
      icon: 'event-busy',
      isDestructive: true,
      onPress: () => updateStage(stage, { dueDate: null }),
    },
  ]

  return (
    <View>
      <DetailRow
        leading={
          <IconTile
            icon={urgencyIcons[urgency ?? 'later']}
            tone={urgencyTones[urgency ?? 'later']}
          />
        }
        title={dueDate ? formatDate(dueDate, now) : translate('stages.dueDate.none')}
        subtitle={[
          describeDueDate(stage, urgency, now),
          showsSchedulers && translate('stages.dueDate.schedulers', { names }),
        ]}
        control={
          permissions.canSetDueDate && (
            <TextButton
              label={translate(dueDate ? 'stages.dueDate.change' : 'stages.dueDate.set')}
              aria-label={translate(
                dueDate ? 'stages.dueDate.changeLabel' : 'stages.dueDate.setLabel',
              )}
              style={styles.dateButton}
              onPress={() => setOverlay(dueDate ? 'menu' : 'picker')}
            />
          )
        }
        note={<DateFlags flags={flags} />}
      />
      <ActionSheet
        isVisible={overlay === 'menu'}
        title={translate('stages.dueDate.label')}
        actions={menuActions}
        onClose={() => setOverlay(null)}
      />
      {overlay === 'picker' && <StageDatePicker stage={stage} onClose={() => setOverlay(null)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  dateButton: { justifyContent: 'flex-end' },
})
