import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { ListRow } from '@/components/list/ListRow'
import { Text } from '@/components/Text'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { useCaptionSeparator } from '@/hooks/useCaptionSeparator'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import type { Syncable } from '@/offline/edits/types'
import { describeTaskKind, describeTaskTiming } from '@/screens/tasks/describeTask'
import { PersonAvatar } from '@/screens/tasks/PersonAvatar'
import { TaskCheckbox } from '@/screens/tasks/TaskCheckbox'
import { useSyncText } from '@/screens/tasks/useSyncText'
import { describeVacantRole } from '@/screens/tasks/vacantRoles'
import type { Member, Task } from '@/types/api'
import { joinLabels } from '@/utils/text'

interface TaskRowProps {
  task: Syncable<Task>
  members: readonly Member[]
}

export const TaskRow = memo(function TaskRow({ task, members }: TaskRowProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const syncText = useSyncText(task)
  const { tone, timeLeft, time } = describeTaskTiming(task, useNow())
  const kindNote = describeTaskKind(task, useUser().id)
  const assigneeText = translate('tasks.row.assignedTo', { name: task.assignee.displayName })
  const vacancyText = task.vacantRole && !task.done && describeVacantRole(task.vacantRole)
  const separator = useCaptionSeparator()
  const hasTimingLine = !(task.done && syncText)

  return (
    <ListRow
      title={task.title}
      isStruckThrough={task.done}
      aria-label={joinLabels(
        task.title,
        timeLeft,
        time,
        kindNote?.text,
        assigneeText,
        vacancyText,
        syncText,
      )}
      leadingControl={
        <TaskCheckbox
          task={task}
          isDone={task.done}
          isDocumentRequest={task.kind === 'DocumentRequest'}
          disabled={!task.permissions.canComplete}
        />
      }
      trailing={<PersonAvatar person={task.assignee} members={members} />}
      onPress={() =>
        navigation.navigate('TaskDetail', { settlementId: task.settlementId, taskId: task.id })
      }
    >
      {hasTimingLine && (
        <Text variant="caption" tone="neutral">
          {timeLeft && (
            <Text variant="captionStrong" tone={tone}>
              {timeLeft}
            </Text>
          )}
          {timeLeft && time && separator}
          {time}
        </Text>
      )}
      {kindNote && !task.done && <FootNote {...kindNote} />}
      {vacancyText && <FootNote icon="hourglass-top" text={vacancyText} />}
      {syncText && <FootNote icon="sync" text={syncText} />}
    </ListRow>
  )
})
