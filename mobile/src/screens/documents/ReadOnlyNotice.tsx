import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { translate } from '@/lang/i18n'

export const ReadOnlyNotice = (): ReactElement => (
  <Notice
    tone="neutral"
    icon="lock"
    title={translate('documents.readOnly.title')}
    body={translate('documents.readOnly.body')}
  />
)
