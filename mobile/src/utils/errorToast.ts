import { translate } from '@/lang/i18n'
import { ApiError, hasErrorCode, hasErrorKind } from '@/services/http/ApiError'
import { showToast } from '@/utils/toast'

/** Words `error` for the user, with the server's own message and detail when it sent them. */
export const describeError = (error: unknown): { title: string; body?: string } => {
  if (!(error instanceof ApiError)) {
    return { title: translate('sync.errors.unexpected'), body: translate('sync.errors.tryAgain') }
  }
  if (error.body) return { title: error.body.message, body: error.body.detail }

  return {
    title: translate(error.kind === 'timeout' ? 'sync.errors.timeout' : 'sync.errors.network'),
    body: translate('sync.errors.checkConnection'),
  }
}

/** Offers `onRetry` unless `error` is a refusal. A cancellation or ended session shows nothing. */
export const showErrorToast = (error: unknown, onRetry?: () => void): void => {
  if (hasErrorKind(error, 'cancelled') || hasErrorCode(error, 'UNAUTHENTICATED')) return

  if (!onRetry || hasErrorKind(error, 'refusal')) {
    showToast({ ...describeError(error), tone: 'danger', icon: 'error' })
  } else {
    const action = { label: translate('common.retry'), onPress: onRetry }
    showToast({ ...describeError(error), tone: 'danger', icon: 'sync-problem', action })
  }
}
