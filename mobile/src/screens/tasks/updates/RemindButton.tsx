import type { ReactElement } from 'react'

import { TextButton } from '@/components/buttons/TextButton'
import { FootNote } from '@/components/FootNote'
import { useNow } from '@/context/ClockContext'
import { translate } from '@/lang/i18n'
import { isRecentlyReminded, useRemind } from '@/screens/tasks/updates/useRemind'
import type { Task } from '@/types/api'
import { requireOnline } from '@/utils/requireOnline'

interface RemindButtonProps {
  task: Pick<Task, 'id' | 'title' | 'assignee' | 'lastReminder'>
}

export const RemindButton = ({ task }: RemindButtonProps): ReactElement => {
  const { submit, isPending } = useRemind()
  const { title, assignee } = task

  if (isRecentlyReminded(task, useNow())) {
    return <FootNote icon="check" tone="success" text={translate('taskUpdates.remind.done')} />
  }

  return (
    <TextButton
      label={translate('taskUpdates.remind.action')}
      aria-label={translate('taskUpdates.remind.actionLabel', { name: assignee.shortName, title })}
      disabled={isPending}
      onPress={requireOnline(() => submit(task))}
    />
  )
}
