import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { ActionSheet } from '@/components/overlays/ActionSheet'
import { useIsOnline } from '@/hooks/useIsOnline'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import type { Task } from '@/types/api'

interface RequestCompletionSheetProps {
  request: Pick<Task, 'id' | 'settlementId' | 'title'>
  onComplete: () => void
  onClose: () => void
}

export const RequestCompletionSheet = ({
  request: { id, settlementId, title },
  onComplete,
  onClose,
}: RequestCompletionSheetProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const isOnline = useIsOnline()

  return (
    <ActionSheet
      isVisible
      title={title}
      onClose={onClose}
      actions={[
        {
          label: translate('tasks.completion.upload'),
          subtitle: translate(
            isOnline ? 'tasks.completion.uploadHint' : 'documents.upload.offline',
          ),
          icon: 'upload',
          disabled: !isOnline,
          onPress: () => navigation.navigate('UploadDocument', { settlementId, requestId: id }),
        },
        {
          label: translate('tasks.completion.sentAnotherWay'),
          subtitle: translate('tasks.completion.sentAnotherWayHint'),
          icon: 'check',
          onPress: onComplete,
        },
      ]}
    />
  )
}
