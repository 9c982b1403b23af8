import { useNavigation, useRoute } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'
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

/** Fills `file` of the enclosing upload form from the file picker or the camera screen. */
export const useFileSources = (): FileSources => {
  const navigation = useNavigation<UploadScreenProps['navigation']>()
  const { settlementId, photoFile } = useRoute<UploadScreenProps['route']>().params
  const { camera, files } = useGateways()
  const { clearErrors, getValues, setError, setValue } = useFormContext<UploadValues>()
  const [deniedSource, setDeniedSource] = useState<FileSource | null>(null)

  const setFile = useCallback(
    (file: LocalFile | null): void => {
      setValue('file', file, { shouldDirty: true })
      clearErrors('file')
    },
    [setValue, clearErrors],
  )

  useEffect(() => {
    if (!photoFile) return

    setFile(photoFile)
    navigation.setParams({ photoFile: undefined })
  }, [photoFile, setFile, navigation])

  const applyPickedFile = async (pickedFile: LocalFile): Promise<void> => {
    const result = checkFile(
      pickedFile,
      await files.readLeadingBytes(pickedFile, FILE_HEADER_BYTES),
    )
    if ('error' in result) return setError('file', { message: result.error })

    setFile(result.file)
    if (!getValues('title'))
      setValue('title', suggestTitle(pickedFile.name), { shouldValidate: true })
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
    setFile(null)
  }

  return { deniedSource, chooseFile, openCamera, removeFile }
}
