import { useNavigation, useRoute } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'
import { useFormContext } from 'react-hook-form'

import { MAX_FILE_BYTES, MAX_PAGE_COUNT } from '@/config/fileLimits'
import { useGateways } from '@/context/GatewaysContext'
import type { LocalFile } from '@/gateways/types'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { checkFile, FILE_HEADER_BYTES } from '@/screens/documents/upload/checkFile'
import { suggestTitle, type UploadValues } from '@/screens/documents/upload/uploadValues'
import type { ChosenFile } from '@/utils/chosenFile'
import { logError } from '@/utils/logger'

type UploadScreenProps = RootScreenProps<'UploadDocument'>
type FileSource = 'camera' | 'files'

interface FileSources {
  /** The source whose permission was denied at the last attempt. */
  deniedSource: FileSource | null
  isPreparingPhotos: boolean
  chooseFile: () => Promise<void>
  /** Adds photos from the library to the pages. */
  choosePhotos: () => Promise<void>
  /** The first photo replaces the page at `retakeIndex`, if given. */
  openCamera: (retakeIndex?: number) => Promise<void>
  setPages: (pages: LocalFile[]) => void
  removeFile: (file: LocalFile) => void
}

/** Fills `file` of the enclosing upload form from the file picker, photo library or camera. */
export const useFileSources = (): FileSources => {
  const navigation = useNavigation<UploadScreenProps['navigation']>()
  const { settlementId, pages: cameraPages } = useRoute<UploadScreenProps['route']>().params
  const { camera, files } = useGateways()
  const { clearErrors, getValues, setError, setValue } = useFormContext<UploadValues>()
  const [deniedSource, setDeniedSource] = useState<FileSource | null>(null)
  const [isPreparingPhotos, setIsPreparingPhotos] = useState(false)

  const setFile = useCallback(
    (file: ChosenFile | null): void => {
      setValue('file', file, { shouldDirty: true })
      clearErrors('file')
    },
    [setValue, clearErrors],
  )

  useEffect(() => {
    if (!cameraPages) return

    setFile(cameraPages)
    navigation.setParams({ pages: undefined })
  }, [cameraPages, setFile, navigation])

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

  const getPages = (): LocalFile[] => {
    const file = getValues('file')
    return Array.isArray(file) ? file : []
  }

  const setPages = (pages: LocalFile[]): void => setFile(pages.length > 0 ? pages : null)

  const choosePhotos = async (): Promise<void> => {
    const pages = [...getPages()]
    try {
      const photos = await camera.pickPhotos(MAX_PAGE_COUNT - pages.length)
      setDeniedSource(null)
      setIsPreparingPhotos(true)
      for (const photo of photos) pages.push(await camera.preparePhoto(photo, MAX_FILE_BYTES))
      setPages(pages)
    } catch (error) {
      logError('Adding photos from the library failed', error)
      setError('file', { message: translate('files.library.failed') })
    }
    setIsPreparingPhotos(false)
  }

  const openCamera = async (retakeIndex?: number): Promise<void> => {
    const isGranted = (await camera.requestPermission()) === 'granted'
    setDeniedSource(isGranted ? null : 'camera')
    if (isGranted)
      navigation.navigate('DocumentCamera', { settlementId, pages: getPages(), retakeIndex })
  }

  const removeFile = (file: LocalFile): void => {
    if (getValues('title') === suggestTitle(file.name)) setValue('title', '')
    setFile(null)
  }

  return {
    deniedSource,
    isPreparingPhotos,
    chooseFile,
    choosePhotos,
    openCamera,
    setPages,
    removeFile,
  }
}
