import type { ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { useIsOnline } from '@/hooks/useIsOnline'
import { translate } from '@/lang/i18n'

interface OfflineNoteProps {
  text?: string
}

/** Says why the controls beside it are disabled. Renders nothing while online. */
export const OfflineNote = ({
  text = translate('sync.offline.reason'),
}: OfflineNoteProps): ReactElement | null =>
  useIsOnline() ? null : <FootNote icon="cloud-off" tone="warning" text={text} isCentered />
