import type { ReactElement } from 'react'
import { Image, StyleSheet } from 'react-native'

import { IconButton } from '@/components/buttons/IconButton'
import { IconTile } from '@/components/IconTile'
import { Card } from '@/components/layout/Card'
import { DetailRow } from '@/components/list/DetailRow'
import { radii } from '@/config/theme'
import type { LocalFile } from '@/gateways/types'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import { describeFile, isImage } from '@/screens/documents/fileFormat'

interface FileCardProps {
  file: LocalFile
  disabled: boolean
  onRemove: () => void
}

export const FileCard = ({ file, disabled, onRemove }: FileCardProps): ReactElement => {
  const { tones } = useTheme()

  return (
    <Card>
      {isImage(file) && (
        <Image
          source={{ uri: file.uri }}
          accessible
          role="img"
          aria-label={translate('documents.upload.preview', { name: file.name })}
          resizeMode="contain"
          style={[styles.preview, { backgroundColor: tones.neutral.tint }]}
        />
      )}
      <DetailRow
        leading={
          isImage(file) ? (
            <IconTile icon="image" />
          ) : (
            <IconTile icon="picture-as-pdf" tone="danger" />
          )
        }
        title={file.name}
        subtitle={describeFile(file)}
        control={
          <IconButton
            icon="close"
            tone="neutral"
            label={translate('documents.upload.removeFile')}
            isEndAligned
            disabled={disabled}
            onPress={onRemove}
          />
        }
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  preview: { height: 160, borderRadius: radii.control },
})
