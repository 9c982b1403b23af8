import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { IconButton } from '@/components/buttons/IconButton'
import { FootNote } from '@/components/FootNote'
import { IconTile } from '@/components/IconTile'
import { Card } from '@/components/layout/Card'
import { DetailRow } from '@/components/list/DetailRow'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import type { Syncable } from '@/offline/edits/types'
import { AssigneeRow } from '@/screens/tasks/AssigneeRow'
import { DeleteTaskButton } from '@/screens/tasks/DeleteTaskButton'
import { describeVisibility } from '@/screens/tasks/describeTask'
import { DueRow } from '@/screens/tasks/DueRow'
import { SettlementLink } from '@/screens/tasks/SettlementLink'
import { TaskStatusChip } from '@/screens/tasks/TaskStatusChip'
import { useSyncText } from '@/screens/tasks/useSyncText'
import { useTaskCompletion } from '@/screens/tasks/useTaskCompletion'
import type { Settlement, Task } from '@/types/api'

interface TaskSummaryCardProps {
  task: Syncable<Task>
  settlement: Settlement
  onRequestExtension: () => void
}

const LONG_TITLE_LENGTH = 60
const UNLIMITED_LINE_COUNT = 0

export const TaskSummaryCard = ({
  task,
  settlement,
  onRequestExtension,
}: TaskSummaryCardProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const syncText = useSyncText(task)
  const { confirmCompletion, completeTask, reopenTask } = useTaskCompletion(task)
  const { id: taskId, settlementId, title, location, linkedDocType, permissions } = task

  return (
    <Card>
      <View style={styles.statusRow}>
        <TaskStatusChip task={task} />
        <View style={styles.actions}>
          {permissions.canEdit && (
            <IconButton
              icon="edit"
              tone="neutral"
              label={translate('tasks.detail.edit')}
              onPress={() => navigation.navigate('TaskForm', { settlementId, taskId })}
            />
          )}
          {permissions.canDelete && <DeleteTaskButton task={task} />}
        </View>
      </View>
      <View>
        <Text role="heading" variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}>
          {title}
        </Text>
        <View style={styles.context}>
          <SettlementLink settlement={settlement} />
          {task.isPrivate && <FootNote {...describeVisibility(task)} />}
        </View>
      </View>
      {task.description ? <Text selectable>{task.description}</Text> : null}
      <DueRow task={task} onRequestExtension={onRequestExtension} />
      <AssigneeRow task={task} members={settlement.members} />
      {location ? (
        <DetailRow
          leading={<IconTile icon="place" tone="neutral" />}
          title={location}
          titleLineCount={UNLIMITED_LINE_COUNT}
          subtitle={translate('tasks.detail.location')}
        />
      ) : null}
      {linkedDocType && linkedDocType !== 'Other' && (
        <DetailRow
          leading={<IconTile icon="upload-file" tone="neutral" />}
          title={translate(`documents.types.${linkedDocType}`)}
          subtitle={translate('tasks.detail.requestedDocument')}
        />
      )}
      {syncText && <FootNote icon="sync" text={syncText} />}
      {linkedDocType && !task.done && permissions.canComplete && (
        <Button
          variant="outlined"
          icon="check"
          label={translate('tasks.completion.sentAnotherWay')}
          onPress={() => confirmCompletion(completeTask)}
        />
      )}
      {/* Not in the footer, where a double tap on "Mark as done" would reach it. */}
      {task.done && permissions.canComplete && (
        <Button
          variant="outlined"
          icon="replay"
          label={translate('tasks.completion.reopen')}
          onPress={reopenTask}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  context: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  // The touch targets extend into the card's padding, so the row is as high as the chip.
  actions: { flexDirection: 'row', marginVertical: -spacing.md, marginRight: -spacing.md },
})
