import { translate } from '@/lang/i18n'
import { showToast } from '@/utils/toast'

export const showCameraError = (kind: 'captureFailed' | 'saveFailed'): void =>
  showToast({
    title: translate(`documents.camera.${kind}`),
    body: translate('sync.errors.tryAgain'),
    tone: 'danger',
    icon: 'no-photography',
  })
