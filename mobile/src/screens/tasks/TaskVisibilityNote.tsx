import type { ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { describeAudience, type TaskAudience } from '@/screens/tasks/privateRoles'

interface TaskVisibilityNoteProps {
  task: TaskAudience
}

export const TaskVisibilityNote = ({ task }: TaskVisibilityNoteProps): ReactElement => (
  <FootNote icon={task.isPrivate ? 'lock' : 'group'} text={describeAudience(task)} isCentered />
)
