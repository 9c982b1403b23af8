import type { ReactElement } from 'react'

import { IconButton } from '@/components/buttons/IconButton'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/list/ListRow'
import { useConfirm } from '@/context/ConfirmContext'
import { useDeleteFormerUpload } from '@/hooks/useFormerUploads'
import { translate } from '@/lang/i18n'
import type { FormerUpload } from '@/types/api'
import { formatDateWithYear } from '@/utils/dateFormat'
import { createExcerpt } from '@/utils/excerpt'
import { requireOnline } from '@/utils/requireOnline'

interface FormerUploadRowProps {
  upload: FormerUpload
}

export const FormerUploadRow = ({ upload }: FormerUploadRowProps): ReactElement => {
  const confirm = useConfirm()
  const deletion = useDeleteFormerUpload({
    successMessage: translate('account.formerUploads.deleted'),
  })
  const { id, title, fileName, versionCount, uploadedAt } = upload
  const name = title ?? fileName

  const deleteUpload = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: translate('account.formerUploads.deleteTitle'),
      body: translate('account.formerUploads.deleteBody', { name: createExcerpt(name) }),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    })
    if (isConfirmed) await deletion.submit(id)
  }

  return (
    <ListRow
      leading={<IconTile icon="description" />}
      title={name}
      subtitle={[
        title && fileName,
        translate('account.formerUploads.uploaded', {
          count: versionCount,
          date: formatDateWithYear(uploadedAt),
        }),
      ]}
      trailingControl={
        <IconButton
          icon="delete"
          tone="danger"
          label={translate('account.formerUploads.deleteLabel', { name })}
          isEndAligned
          isLoading={deletion.isPending}
          onPress={requireOnline(deleteUpload)}
        />
      }
    />
  )
}
