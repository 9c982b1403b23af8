import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { IconTile } from '@/components/IconTile'
import { Section } from '@/components/layout/Section'
import { ListRow } from '@/components/list/ListRow'
import { RowGroup } from '@/components/list/RowGroup'
import { useConfirm } from '@/context/ConfirmContext'
import { useDeleteDocument } from '@/hooks/useDocuments'
import { useIsOnline } from '@/hooks/useIsOnline'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import type { Document } from '@/types/api'
import { createExcerpt } from '@/utils/excerpt'
import { showToast } from '@/utils/toast'

interface ManageSectionProps {
  document: Document
  /** Omit it to hide the row. */
  onUploadVersion?: () => void
}

export const ManageSection = ({ document, onUploadVersion }: ManageSectionProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const confirm = useConfirm()
  const isOnline = useIsOnline()
  const { id: documentId, settlementId, title } = document
  const { canEdit, canChangeVisibility, canDelete } = document.permissions

  const deletion = useDeleteDocument({
    onSuccess: () => {
      showToast({
        title: translate('documents.detail.deleted'),
        body: title,
        tone: 'success',
        icon: 'delete',
      })
      navigation.goBack()
    },
  })
  const isDisabled = !isOnline || deletion.isPending

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: translate('documents.detail.deleteTitle'),
      body: translate('documents.detail.deleteBody', { title: createExcerpt(title) }),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    })
    if (isConfirmed) await deletion.submit(document)
  }

  return (
    <>
      {(onUploadVersion || canChangeVisibility || canDelete) && (
        <Section title={translate('documents.detail.manage')}>
          <RowGroup>
            {onUploadVersion && (
              <ListRow
                title={translate('documents.detail.uploadVersion')}
                leading={<IconTile icon="upload" />}
                hasChevron
                disabled={isDisabled}
                onPress={onUploadVersion}
              />
            )}
            {canChangeVisibility && (
              <ListRow
                title={translate(`documents.detail.${canEdit ? 'edit' : 'changeVisibility'}`)}
                leading={<IconTile icon="edit" />}
                hasChevron
                disabled={isDisabled}
                onPress={() => navigation.navigate('EditDocument', { settlementId, documentId })}
              />
            )}
            {canDelete && (
              <ListRow
                title={translate('documents.detail.delete')}
                titleTone="danger"
                leading={<IconTile icon="delete" tone="danger" />}
                disabled={isDisabled}
                onPress={confirmDeletion}
              />
            )}
          </RowGroup>
        </Section>
      )}
      {!canEdit && (
        <FootNote
          icon="info-outline"
          text={translate('documents.detail.uploaderOnly')}
          isCentered
        />
      )}
    </>
  )
}
