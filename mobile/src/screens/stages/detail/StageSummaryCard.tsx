import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { FootNote } from '@/components/FootNote'
import { Card } from '@/components/layout/Card'
import { Notice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { translate } from '@/lang/i18n'
import { StageCompletionRow } from '@/screens/stages/detail/StageCompletionRow'
import { StageDueDateRow } from '@/screens/stages/detail/StageDueDateRow'
import { StageOwnerRow } from '@/screens/stages/detail/StageOwnerRow'
import { STAGE_COUNT } from '@/screens/stages/stageOrder'
import { StageStatusChip } from '@/screens/stages/StageStatusChip'
import type { StageProps } from '@/screens/stages/types'
import { SettlementLink } from '@/screens/tasks/SettlementLink'
import { useSyncText } from '@/screens/tasks/useSyncText'

export const StageSummaryCard = ({ settlement, stage }: StageProps): ReactElement => {
  const syncText = useSyncText(stage)

  return (
    <Card>
      <View style={styles.status}>
        <StageStatusChip status={stage.status} />
        {syncText && <FootNote icon="sync" text={syncText} />}
      </View>
      <View>
        <Text role="heading" variant="title">
          {stage.label}
        </Text>
        <Text variant="caption" tone="neutral" numberOfLines={2}>
          {translate('stages.position', { order: stage.order, stageCount: STAGE_COUNT })}
        </Text>
        <SettlementLink settlement={settlement} />
      </View>
      {stage.blockedReason && (
        <Notice
          tone="danger"
          icon="block"
          title={translate('stages.block.noticeTitle')}
          body={stage.blockedReason}
        />
      )}
      <StageCompletionRow settlement={settlement} stage={stage} />
      {(stage.dueDate !== null || stage.status !== 'Complete') && (
        <StageDueDateRow settlement={settlement} stage={stage} />
      )}
      <StageOwnerRow settlement={settlement} stage={stage} />
    </Card>
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
})
