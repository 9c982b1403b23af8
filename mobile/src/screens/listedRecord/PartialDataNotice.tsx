import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { translate } from '@/lang/i18n'

export const PartialDataNotice = (): ReactElement => (
  <Notice
    tone="neutral"
    icon="cloud-off"
    title={translate('sync.partialData.title')}
    body={translate('sync.partialData.body')}
  />
)
