import type { ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { IconTile } from '@/components/IconTile'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { EmptyState } from '@/components/states/EmptyState'
import { useGateways } from '@/context/GatewaysContext'
import { translate } from '@/lang/i18n'

export interface CrashScreenProps {
  onRestart: () => void
}

export const CrashScreen = ({ onRestart }: CrashScreenProps): ReactElement => {
  const { operator, device } = useGateways()

  return (
    <ScrollScreen>
      <EmptyState
        illustration={<IconTile icon="error-outline" tone="danger" size={72} />}
        title={translate('common.crash.title')}
        body={translate('common.crash.body')}
        primaryAction={{
          label: translate('common.crash.restart'),
          icon: 'refresh',
          onPress: onRestart,
        }}
      />
      <FootNote
        icon="mail-outline"
        text={translate('common.crash.help', {
          email: operator.email,
          version: device.appVersion,
        })}
      />
    </ScrollScreen>
  )
}
