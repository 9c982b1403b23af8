import { useState, type ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { TextButton } from '@/components/buttons/TextButton'
import { ReasonSheet } from '@/components/overlays/ReasonSheet'
import { spacing } from '@/config/theme'
import { useEditActions } from '@/hooks/useEdits'
import { translate } from '@/lang/i18n'
import { useStageCompletion } from '@/screens/stages/detail/useStageCompletion'
import type { StageProps } from '@/screens/stages/types'
import type { Stage } from '@/types/api'

const MIN_BLOCKED_REASON_LENGTH = 5

export const OpenStageActions = ({ settlement, stage }: StageProps): ReactElement => {
  const { updateStage } = useEditActions()
  const completeStage = useStageCompletion(settlement, stage)
  // The stage as it was when the sheet opened, so that a concurrent change is a conflict.
  const [seenStage, setSeenStage] = useState<Stage | null>(null)
  const isBlocked = stage.status === 'Blocked'

  const startStage = (): void => {
    updateStage(stage, { status: 'InProgress' })
    AccessibilityInfo.announceForAccessibility(
      translate('stages.actions.started', { stage: stage.label }),
    )
  }

  return (
    <>
      <View style={styles.secondaryActions}>
        {stage.status !== 'InProgress' && (
          <TextButton
            icon="play-arrow"
            label={translate(isBlocked ? 'stages.actions.resume' : 'stages.actions.start')}
            onPress={startStage}
          />
        )}
        <TextButton
          icon={isBlocked ? 'edit' : 'block'}
          label={translate(isBlocked ? 'stages.actions.editReason' : 'stages.actions.block')}
          onPress={() => setSeenStage(stage)}
        />
      </View>
      <Button
        icon="check"
        label={translate('stages.actions.complete')}
        onPress={() => completeStage()}
      />
      {seenStage && (
        <ReasonSheet
          isVisible
          title={translate('stages.block.title')}
          label={translate('stages.block.reason')}
          helperText={translate('stages.block.reasonHelp')}
          submitLabel={translate(isBlocked ? 'common.save' : 'stages.actions.block')}
          defaultValue={seenStage.blockedReason ?? ''}
          minLength={MIN_BLOCKED_REASON_LENGTH}
          onSubmit={(blockedReason) => {
            updateStage(seenStage, { status: 'Blocked', blockedReason })
            setSeenStage(null)
          }}
          onClose={() => setSeenStage(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
})
