import { useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { scheduleFailure } from '@/alerts/useDeviceAlerts'
import { Notice } from '@/components/Notice'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useStore } from '@/hooks/useStore'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'

/** Shown until the device accepts its alerts, or the user turns them off. */
export const ScheduleFailureBanner = (): ReactElement | null => {
  const { tint } = useTheme().tones.warning
  const failure = useStore(scheduleFailure)
  const isVisible = useIsFocused() && failure !== undefined
  const title = translate('device.scheduleFailure.title')

  useAnnouncement(isVisible ? title : undefined)
  if (!isVisible) return null

  return (
    <View role="alert" style={{ backgroundColor: tint }}>
      <Notice
        tone="warning"
        icon="notifications-off"
        title={title}
        body={translate('device.scheduleFailure.body')}
        action={{ label: translate('common.retry'), onPress: failure.onRetry }}
      />
    </View>
  )
}
