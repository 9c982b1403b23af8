import { useState, type ReactElement } from 'react'
import { Image, StyleSheet } from 'react-native'

import type { LocalFile } from '@/gateways/types'
import { translate } from '@/lang/i18n'
import { FileMessage } from '@/screens/documents/viewer/FileMessage'

interface DocumentImageProps {
  file: LocalFile
  title: string
}

export const DocumentImage = ({ file: { uri }, title }: DocumentImageProps): ReactElement => {
  const [failedUri, setFailedUri] = useState<string>()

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
    <Image
      source={{ uri }}
      accessible
      role="img"
      aria-label={translate('files.viewer.image', { title })}
      resizeMode="contain"
      // By default Android decodes a local image at the size of its view, which blurs when zoomed.
      resizeMethod="scale"
      style={styles.image}
      onError={() => setFailedUri(uri)}
    />
  )
}

const styles = StyleSheet.create({
  image: { flexGrow: 1 },
})
