import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { DateFlags } from '@/components/DateFlags'
import { FootNote } from '@/components/FootNote'
import { TimelineRow, type TimelineLine } from '@/components/list/TimelineRow'
import { StageMarker } from '@/components/progress/StageMarker'
import { Text } from '@/components/Text'
import { useNow } from '@/context/ClockContext'
import { useDateFlags } from '@/hooks/useDateFlags'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import { getStageUrgency } from '@/screens/stages/getStageUrgency'
import { findCurrentStage, isStageComplete, STAGE_COUNT } from '@/screens/stages/stageOrder'
import { StageStatusChip } from '@/screens/stages/StageStatusChip'
import type { StageProps } from '@/screens/stages/types'
import { useSyncText } from '@/screens/tasks/useSyncText'
import type { Stage } from '@/types/api'
import { formatDate, formatDayTitle } from '@/utils/dateFormat'
import { formatDueStatus } from '@/utils/relativeTime'
import { joinLabels, preventLineBreaks } from '@/utils/text'
import { urgencyTones } from '@/utils/urgency'

const getLineAfter = (stage: Stage): TimelineLine =>
  isStageComplete(stage) ? 'complete' : 'pending'

const describeRoleAndDate = ({ settlement, stage }: StageProps, now: Date): string => {
  const { key, ownerRole, completedAt, dueDate } = stage
  const role = translate(`common.roles.${ownerRole}`)
  if (completedAt) {
    const day = (key === 'FundsReleased' && settlement.settledDate) || completedAt
    return translate('stages.list.completed', { role, date: formatDayTitle(day, now) })
  }
  if (!dueDate) return role

  return translate('stages.list.due', { role, date: preventLineBreaks(formatDate(dueDate, now)) })
}

export const StageRow = ({ settlement, stage }: StageProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const now = useNow()
  const syncText = useSyncText(stage)
  const { id, settlementId, order, label, status, blockedReason, dueAt } = stage
  const previousStage = settlement.stages.find((candidate) => candidate.order === order - 1)
  const isCurrent = findCurrentStage(settlement)?.id === id
  const subtitle = describeRoleAndDate({ settlement, stage }, now)
  const openUrgency = getStageUrgency(settlement, stage, now)
  const flags = useDateFlags(openUrgency ? stage.dueDate : null, settlement)
  const urgency = openUrgency ?? 'later'
  const urgencyText =
    dueAt !== null && urgency !== 'later' && formatDueStatus({ ...stage, dueAt }, now)
  const statusText = translate(`stages.statuses.${status}`)

  return (
    <TimelineRow
      title={label}
      subtitle={subtitle}
      aria-label={joinLabels(
        label,
        statusText,
        subtitle,
        urgencyText,
        ...flags,
        blockedReason,
        syncText,
      )}
      marker={<StageMarker status={status} order={order} isCurrent={isCurrent} />}
      lineAbove={previousStage && getLineAfter(previousStage)}
      lineBelow={order < STAGE_COUNT ? getLineAfter(stage) : undefined}
      trailing={<StageStatusChip status={status} />}
      onPress={() => navigation.navigate('StageDetail', { settlementId, stageId: id })}
    >
      {urgencyText && (
        <Text variant="captionStrong" tone={urgencyTones[urgency]}>
          {urgencyText}
        </Text>
      )}
      <DateFlags flags={flags} />
      {blockedReason && (
        <Text variant="captionStrong" tone="danger" numberOfLines={2}>
          {blockedReason}
        </Text>
      )}
      {syncText && <FootNote icon="sync" text={syncText} />}
    </TimelineRow>
  )
}
