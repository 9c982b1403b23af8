import { useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { Screen } from '@/components/layout/Screen'
import { ScreenFooter } from '@/components/layout/ScreenFooter'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { MessageState } from '@/components/states/MessageState'
import { Text } from '@/components/Text'
import { MAX_FILE_BYTES, MAX_PAGE_COUNT } from '@/config/fileLimits'
import { darkTheme } from '@/config/theme'
import { useGateways } from '@/context/GatewaysContext'
import type { LocalFile, ViewfinderHandle } from '@/gateways/types'
import { translate } from '@/lang/i18n'
import { PageStrip } from '@/screens/documents/camera/PageStrip'
import { ShutterButton } from '@/screens/documents/camera/ShutterButton'
import { logError } from '@/utils/logger'
import { showToast } from '@/utils/toast'

interface PhotoCaptureProps {
  pages: readonly LocalFile[]
  /** The index that the next photo takes. An existing page's index replaces that page. */
  nextIndex: number
  onChange: (pages: LocalFile[]) => void
  onRetake: (index: number) => void
  onFinish: () => void
}

const getHint = (pageCount: number, nextIndex: number): string => {
  const number = nextIndex + 1
  if (pageCount === 0) return translate('files.camera.hint')
  if (nextIndex < pageCount) return translate('files.camera.retakeHint', { number })
  if (nextIndex < MAX_PAGE_COUNT) return translate('files.camera.nextHint', { number })
  return translate('files.pages.limitReached', { limit: MAX_PAGE_COUNT })
}

const reportCaptureFailure = (error: unknown): void => {
  logError('Capturing a page failed', error)
  showToast({
    title: translate('files.camera.captureFailed'),
    body: translate('sync.errors.tryAgain'),
    tone: 'danger',
    icon: 'no-photography',
  })
}

export const PhotoCapture = ({
  pages,
  nextIndex,
  onChange,
  onRetake,
  onFinish,
}: PhotoCaptureProps): ReactElement => {
  const { camera } = useGateways()
  const viewfinderRef = useRef<ViewfinderHandle>(null)
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting')
  const [isCapturing, setIsCapturing] = useState(false)

  const capturePage = async (): Promise<void> => {
    if (!viewfinderRef.current) return

    setIsCapturing(true)
    try {
      const photo = await viewfinderRef.current.takePhoto()
      const page = await camera.preparePhoto(photo, MAX_FILE_BYTES)
      onChange([...pages.slice(0, nextIndex), page, ...pages.slice(nextIndex + 1)])
    } catch (error) {
      reportCaptureFailure(error)
    }
    setIsCapturing(false)
  }

  const finishButton = (
    <Button
      icon="check"
      label={translate('files.camera.usePages', { count: pages.length })}
      disabled={pages.length === 0 || isCapturing}
      onPress={onFinish}
    />
  )

  if (status === 'failed') {
    return (
      <ScrollScreen footer={pages.length > 0 && finishButton}>
        <MessageState
          kind="error"
          title={translate('files.camera.startFailed')}
          body={translate('files.camera.startFailedBody')}
          onRetry={() => setStatus('starting')}
        />
      </ScrollScreen>
    )
  }

  return (
    <Screen>
      <View style={styles.imageArea}>
        <camera.Viewfinder
          ref={viewfinderRef}
          style={StyleSheet.absoluteFill}
          onReady={() => setStatus('ready')}
          onError={() => setStatus('failed')}
        />
        <PageStrip pages={pages} disabled={isCapturing} onChange={onChange} onRetake={onRetake} />
      </View>
      <ScreenFooter>
        <Text variant="caption" tone="neutral" aria-live="polite" style={styles.hint}>
          {getHint(pages.length, nextIndex)}
        </Text>
        <ShutterButton
          disabled={status !== 'ready' || isCapturing || nextIndex >= MAX_PAGE_COUNT}
          onPress={capturePage}
        />
        {finishButton}
      </ScreenFooter>
    </Screen>
  )
}

const styles = StyleSheet.create({
  // Dark in both themes.
  imageArea: { flex: 1, backgroundColor: darkTheme.colors.background },
  hint: { textAlign: 'center' },
})
