import type { ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { IconTile } from '@/components/IconTile'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { Section } from '@/components/layout/Section'
import { RowGroup } from '@/components/list/RowGroup'
import { SwitchRow } from '@/components/list/SwitchRow'
import { OfflineNote } from '@/components/sync/OfflineNote'
import { useOptimisticUser, useUpdateUser } from '@/hooks/useAccount'
import { useIsOnline } from '@/hooks/useIsOnline'
import { translate } from '@/lang/i18n'
import { DeviceAlertSettings } from '@/screens/notifications/DeviceAlertSettings'
import type { NotificationPreferences } from '@/types/api'
import type { EventSymbol } from '@/utils/eventSymbols'
import { listKeys } from '@/utils/listKeys'

const symbolsByKind: Record<keyof NotificationPreferences, EventSymbol> = {
  Deadline: { icon: 'alarm', tone: 'warning' },
  TaskUpdate: { icon: 'task-alt', tone: 'primary' },
  DocumentRequest: { icon: 'upload-file', tone: 'primary' },
  Approval: { icon: 'verified', tone: 'success' },
  StageChange: { icon: 'flag', tone: 'violet' },
  Query: { icon: 'forum', tone: 'primary' },
}

export const NotificationSettingsScreen = (): ReactElement => {
  const { notifPrefs, emailOptIn } = useOptimisticUser()
  const updateUser = useUpdateUser()
  const isOnline = useIsOnline()

  return (
    <ScrollScreen>
      <OfflineNote text={translate('notifications.settings.offline')} />
      <DeviceAlertSettings />
      <Section title={translate('notifications.settings.kindsSection')}>
        <RowGroup>
          {listKeys(symbolsByKind).map((kind) => (
            <SwitchRow
              key={kind}
              title={translate(`notifications.settings.kinds.${kind}.title`)}
              subtitle={translate(`notifications.settings.kinds.${kind}.hint`)}
              leading={<IconTile {...symbolsByKind[kind]} />}
              value={notifPrefs[kind]}
              disabled={!isOnline}
              onChange={(isOn) => updateUser.submit({ notifPrefs: { [kind]: isOn } })}
            />
          ))}
        </RowGroup>
        <FootNote icon="info-outline" text={translate('notifications.settings.kindsNote')} />
      </Section>
      <Section title={translate('notifications.settings.emailSection')}>
        <RowGroup>
          <SwitchRow
            title={translate('notifications.settings.email')}
            subtitle={translate('notifications.settings.emailHint')}
            leading={<IconTile icon="mail" tone="neutral" />}
            value={emailOptIn}
            disabled={!isOnline}
            onChange={(isOn) => updateUser.submit({ emailOptIn: isOn })}
          />
        </RowGroup>
      </Section>
    </ScrollScreen>
  )
}
