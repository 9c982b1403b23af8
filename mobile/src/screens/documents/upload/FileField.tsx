import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { FieldMessage } from '@/components/form/FieldMessage'
import { IconTile } from '@/components/IconTile'
import { Card } from '@/components/layout/Card'
import { Columns } from '@/components/layout/Columns'
import { DetailRow } from '@/components/list/DetailRow'
import { Notice } from '@/components/Notice'
import { MAX_FILE_MEGABYTES } from '@/config/fileLimits'
import { useGateways } from '@/context/GatewaysContext'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import { FileCard } from '@/screens/documents/upload/FileCard'
import { PagesCard } from '@/screens/documents/upload/PagesCard'
import type { UploadValues } from '@/screens/documents/upload/uploadValues'
import { useFileSources } from '@/screens/documents/upload/useFileSources'
import type { Action } from '@/types/ui'

interface FileFieldProps {
  disabled: boolean
}

/** Edits `file` of the enclosing upload form. */
export const FileField = ({ disabled }: FileFieldProps): ReactElement => {
  const { tones } = useTheme()
  const { device } = useGateways()
  const { deniedSource, isPreparingPhotos, ...sources } = useFileSources()
  const preparingText = isPreparingPhotos ? translate('files.library.preparing') : undefined
  const {
    field: { value: file },
    fieldState: { error },
  } = useController<UploadValues, 'file'>({
    name: 'file',
    // A submission during the preparation would leave out the photos that were just chosen.
    rules: { required: translate('documents.upload.fileRequired'), validate: () => preparingText },
  })

  const photoSources: Action[] = [
    {
      icon: 'photo-camera',
      label: translate('documents.upload.takePhoto'),
      onPress: () => sources.openCamera(),
    },
    {
      icon: 'photo-library',
      label: translate('files.library.open'),
      onPress: sources.choosePhotos,
    },
  ]
  const fileSource: Action = {
    icon: 'folder-open',
    label: translate('documents.upload.chooseFile'),
    onPress: sources.chooseFile,
  }

  const renderCard = (): ReactElement => {
    if (Array.isArray(file)) {
      return (
        <PagesCard
          pages={file}
          photoSources={photoSources}
          disabled={disabled || isPreparingPhotos}
          onChange={sources.setPages}
          onRetake={sources.openCamera}
        />
      )
    }
    if (file) {
      return <FileCard file={file} disabled={disabled} onRemove={() => sources.removeFile(file)} />
    }

    return (
      <Card style={error && { borderColor: tones.danger.color }}>
        <DetailRow
          leading={<IconTile icon="upload-file" />}
          title={translate('documents.upload.addFile')}
          subtitle={translate('documents.upload.limits', { limit: MAX_FILE_MEGABYTES })}
        />
        <Columns>
          {[fileSource, ...photoSources].map((source) => (
            <Button
              key={source.label}
              {...source}
              variant="outlined"
              disabled={isPreparingPhotos}
            />
          ))}
        </Columns>
      </Card>
    )
  }

  return (
    <>
      <View>
        {renderCard()}
        <FieldMessage error={error?.message} helperText={preparingText} />
      </View>
      {deniedSource && (
        <Notice
          tone="warning"
          icon={deniedSource === 'camera' ? 'no-photography' : 'folder-off'}
          title={translate(`documents.upload.denied.${deniedSource}.title`)}
          body={translate(`documents.upload.denied.${deniedSource}.body`)}
          actionPosition="below"
          action={{
            label: translate('common.openDeviceSettings'),
            onPress: () => device.openSettings(),
          }}
        />
      )}
    </>
  )
}
