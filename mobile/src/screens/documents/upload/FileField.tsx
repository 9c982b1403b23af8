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
import { useGateways } from '@/context/GatewaysContext'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import { MAX_FILE_MEGABYTES } from '@/screens/documents/upload/checkFile'
import { FileCard } from '@/screens/documents/upload/FileCard'
import type { UploadValues } from '@/screens/documents/upload/uploadValues'
import { useFileSources } from '@/screens/documents/upload/useFileSources'

interface FileFieldProps {
  disabled: boolean
}

/** Edits `file` of the enclosing upload form. */
export const FileField = ({ disabled }: FileFieldProps): ReactElement => {
  const { tones } = useTheme()
  const { device } = useGateways()
  const { deniedSource, chooseFile, openCamera, removeFile } = useFileSources()
  const {
    field: { value: file },
    fieldState: { error },
  } = useController<UploadValues, 'file'>({
    name: 'file',
    rules: { required: translate('documents.upload.fileRequired') },
  })

  return (
    <>
      <View>
        {file ? (
          <FileCard file={file} disabled={disabled} onRemove={removeFile} />
        ) : (
          <Card style={error && { borderColor: tones.danger.color }}>
            <DetailRow
              leading={<IconTile icon="upload-file" />}
              title={translate('documents.upload.addFile')}
              subtitle={translate('documents.upload.limits', { limit: MAX_FILE_MEGABYTES })}
            />
            <Columns>
              <Button
                variant="outlined"
                icon="folder-open"
                label={translate('documents.upload.chooseFile')}
                onPress={chooseFile}
              />
              <Button
                variant="outlined"
                icon="photo-camera"
                label={translate('documents.upload.takePhoto')}
                onPress={openCamera}
              />
            </Columns>
          </Card>
        )}
        <FieldMessage error={error?.message} />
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
