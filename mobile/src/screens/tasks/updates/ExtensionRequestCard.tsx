import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { Columns } from '@/components/layout/Columns'
import { Notice } from '@/components/Notice'
import { OfflineNote } from '@/components/sync/OfflineNote'
import { radii, spacing } from '@/config/theme'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useAnswerExtension } from '@/hooks/useTaskUpdates'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import { describeExtensionRequest, getKeepLabel } from '@/screens/tasks/updates/describeUpdates'
import type { Task } from '@/types/api'
import { formatDateAndTime } from '@/utils/dateFormat'
import { showSuccessToast } from '@/utils/toast'

interface ExtensionRequestCardProps {
  task: Task
  onChangeRequest: () => void
}

const showAnswerToast = (outcome: 'accepted' | 'declined', { dueAt, title }: Task): void => {
  const time = formatDateAndTime(dueAt, new Date())
  showSuccessToast(translate(`taskUpdates.extension.${outcome}`, { time }), title)
}

/** Renders nothing while `task` has no open request. */
export const ExtensionRequestCard = ({
  task,
  onChangeRequest,
}: ExtensionRequestCardProps): ReactElement | null => {
  const now = useNow()
  const isOnline = useIsOnline()
  const { tint } = useTheme().tones.warning
  const { id, assignee, extensionRequest, permissions } = task
  const isAssignee = assignee.id === useUser().id
  const acceptance = useAnswerExtension(id, 'accept', {
    onSuccess: (savedTask) => showAnswerToast('accepted', savedTask),
  })
  const refusal = useAnswerExtension(id, 'decline', {
    onSuccess: (savedTask) => showAnswerToast('declined', savedTask),
  })
  if (!extensionRequest) return null

  const isDisabled = !isOnline || acceptance.isPending || refusal.isPending
  const changeAction = {
    label: translate('taskUpdates.extension.change'),
    onPress: onChangeRequest,
  }

  return (
    <View style={[styles.card, { backgroundColor: tint }]}>
      <Notice
        tone="warning"
        icon="more-time"
        title={translate(`taskUpdates.extension.${isAssignee ? 'ownHeading' : 'heading'}`, {
          name: assignee.shortName,
        })}
        body={describeExtensionRequest(task, extensionRequest, now)}
        action={permissions.canRequestExtension ? changeAction : undefined}
        actionPosition="below"
      />
      {permissions.canMove && (
        <View style={styles.footer}>
          <Columns>
            <Button
              variant="outlined"
              style={styles.button}
              label={getKeepLabel(task.dueAt, now)}
              disabled={isDisabled}
              isLoading={refusal.isPending}
              onPress={() => refusal.submit(extensionRequest.dueAt)}
            />
            <Button
              style={styles.button}
              label={translate('taskUpdates.extension.accept')}
              disabled={isDisabled}
              isLoading={acceptance.isPending}
              onPress={() => acceptance.submit(extensionRequest.dueAt)}
            />
          </Columns>
          <OfflineNote text={translate('taskUpdates.extension.answerOffline')} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, borderRadius: radii.card },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  button: { paddingHorizontal: spacing.xs },
})
