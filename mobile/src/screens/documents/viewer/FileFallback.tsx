import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Spinner } from '@/components/states/Spinner'
import { translate } from '@/lang/i18n'
import { FileMessage } from '@/screens/documents/viewer/FileMessage'
import { hasErrorKind } from '@/services/http/ApiError'
import { describeError } from '@/utils/errorToast'

interface FileFallbackProps {
  query: UseQueryResult
}

/** The offline, error or loading state of `useViewedFile`. */
export const FileFallback = ({
  query: { error, isPaused, refetch },
}: FileFallbackProps): ReactElement => {
  if (isPaused) {
    return (
      <FileMessage
        icon="cloud-off"
        title={translate('files.viewer.offlineTitle')}
        body={translate('files.viewer.offlineBody')}
      />
    )
  }
  if (!error) return <Spinner style={styles.spinner} />

  const onRetry = hasErrorKind(error, 'refusal') ? undefined : () => refetch()
  return <FileMessage icon="error-outline" {...describeError(error)} onRetry={onRetry} />
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, justifyContent: 'center' },
})
