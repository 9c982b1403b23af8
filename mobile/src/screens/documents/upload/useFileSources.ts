import { useNavigation, useRoute } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useFormContext } from 'react-hook-form'

import { useGateways } from '@/context/GatewaysContext'
import type { LocalFile } from '@/gateways/types'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { checkFile, FILE_HEADER_BYTES } from '@/screens/documents/upload/checkFile'
import { suggestTitle, type UploadValues } from '@/screens/documents/upload/uploadValues'

type UploadScreenProps = RootScreenProps<'UploadDocument'>
type FileSource = 'camera' | 'files'

interface FileSources {
  /** The source whose permission was denied at the last attempt. */
  deniedSource: FileSource | null
  chooseFile: () => Promise<void>
  openCamera: () => Promise<void>
  removeFile: () => void
}

const USER_CHANGE = { shouldDirty: true, shouldValidate: true }

/** Fills `file` of the enclosing upload form from the file picker or the camera screen. */
export const useFileSources = (): FileSources => {
  const navigation = useNavigation<UploadScreenProps['navigation']>()
  const { settlementId, photoFile } = useRoute<UploadScreenProps['route']>().params
  const { camera, files } = useGateways()
  const { getValues, setError, setValue } = useFormContext<UploadValues>()
  const [deniedSource, setDeniedSource] = useState<FileSource | null>(null)

  useEffect(() => {
    if (!photoFile) return

    setValue('file', photoFile, USER_CHANGE)
    navigation.setParams({ photoFile: undefined })
  }, [photoFile, setValue, navigation])

  const applyPickedFile = async (pickedFile: LocalFile): Promise<void> => {
    const result = checkFile(
      pickedFile,
      await files.readLeadingBytes(pickedFile, FILE_HEADER_BYTES),
    )
    if ('error' in result) return setError('file', { message: result.error })

    setValue('file', result.file, USER_CHANGE)
    if (!getValues('title')) setValue('title', suggestTitle(pickedFile.name), USER_CHANGE)
  }

  const chooseFile = async (): Promise<void> => {
    try {
      const result = await files.pickFile()
      setDeniedSource(result.status === 'denied' ? 'files' : null)
      if (result.status === 'picked') await applyPickedFile(result.file)
    } catch {
      setError('file', { message: translate('documents.upload.errors.unreadable') })
    }
  }

  const openCamera = async (): Promise<void> => {
    const isGranted = (await camera.requestPermission()) === 'granted'
    setDeniedSource(isGranted ? null : 'camera')
    if (isGranted) navigation.navigate('DocumentCamera', { settlementId })
  }

  const removeFile = (): void => {
    const { file, title } = getValues()
    if (file && title === suggestTitle(file.name)) setValue('title', '')
    setValue('file', null, { shouldDirty: true })
  }

  return { deniedSource, chooseFile, openCamera, removeFile }
}
