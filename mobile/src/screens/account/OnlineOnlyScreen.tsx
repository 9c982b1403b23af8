import type { ReactElement } from 'react'

import { Screen } from '@/components/layout/Screen'
import { MessageState } from '@/components/states/MessageState'
import { translate } from '@/lang/i18n'

interface OnlineOnlyScreenProps {
  body: string
}

/** The offline state of a screen whose data is never saved on the phone. */
export const OnlineOnlyScreen = ({ body }: OnlineOnlyScreenProps): ReactElement => (
  <Screen>
    <MessageState kind="offline" title={translate('sync.offline.title')} body={body} />
  </Screen>
)
