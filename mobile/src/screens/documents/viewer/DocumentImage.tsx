import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { Image, StyleSheet } from 'react-native'

import type { LocalFile } from '@/gateways/types'
import { translate } from '@/lang/i18n'
import { FileMessage } from '@/screens/documents/viewer/FileMessage'
import { logRejection } from '@/utils/logger'

interface DocumentImageProps {
  file: LocalFile
  title: string
  /** Rendered over the image, and omitted if `file` cannot be decoded. */
  children?: ReactNode
}

/**
 * Android decodes an image at the size of its view by default, which blurs text when zoomed. It
 * crashes on a bitmap above 100 MB, so only an image within this size is decoded in full.
 */
const MAX_FULL_DECODE_PIXEL_COUNT = 16_000_000

export const DocumentImage = ({
  file: { uri },
  title,
  children,
}: DocumentImageProps): ReactElement => {
  const [failedUri, setFailedUri] = useState<string>()
  const [fullDecodeUri, setFullDecodeUri] = useState<string>()

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => width * height <= MAX_FULL_DECODE_PIXEL_COUNT && setFullDecodeUri(uri),
      logRejection('Measuring an image failed'),
    )
  }, [uri])

  if (uri === failedUri) {
    return (
      <FileMessage
        icon="broken-image"
        title={translate('files.viewer.undecodable')}
        body={translate('files.viewer.undecodableBody')}
      />
    )
  }

  return (
    <>
      <Image
        source={{ uri }}
        accessible
        role="img"
        aria-label={translate('files.viewer.image', { title })}
        resizeMode="contain"
        resizeMethod={uri === fullDecodeUri ? 'none' : 'resize'}
        style={styles.image}
        onError={() => setFailedUri(uri)}
      />
      {children}
    </>
  )
}

const styles = StyleSheet.create({
  image: { flexGrow: 1 },
})
