import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { IconButton } from '@/components/buttons/IconButton'
import { useConfirm } from '@/context/ConfirmContext'
import { useEditActions } from '@/hooks/useEdits'
import { translate } from '@/lang/i18n'
import type { Task } from '@/types/api'
import { createExcerpt } from '@/utils/excerpt'
import { showToast } from '@/utils/toast'

interface DeleteTaskButtonProps {
  task: Task
}

/** Asks first, then deletes the task and closes its screen. */
export const DeleteTaskButton = ({ task }: DeleteTaskButtonProps): ReactElement => {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const { deleteTask } = useEditActions()

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: translate('tasks.detail.deleteTitle'),
      body: translate('tasks.detail.deleteBody', { title: createExcerpt(task.title) }),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return

    navigation.goBack()
    deleteTask(task)
    showToast({
      title: translate('tasks.detail.deletedToast'),
      body: task.title,
      tone: 'neutral',
      icon: 'delete',
    })
  }

  return (
    <IconButton
      icon="delete-outline"
      tone="neutral"
      label={translate('tasks.detail.delete')}
      onPress={confirmDeletion}
    />
  )
}
