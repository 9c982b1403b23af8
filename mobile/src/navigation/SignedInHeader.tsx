import { useNavigation } from '@react-navigation/native'
import type { ComponentProps, PropsWithChildren, ReactElement } from 'react'

import { ScheduleFailureBanner } from '@/alerts/ScheduleFailureBanner'
import { Header } from '@/components/navigation/Header'
import { SyncBanners } from '@/components/sync/SyncBanners'
import { useUser } from '@/context/SessionContext'
import { useUnreadCount } from '@/hooks/useNotifications'
import type { RootNavigation } from '@/navigation/types'
import { NotSavedBanner } from '@/screens/notSaved/NotSavedBanner'

export const SignedInHeader = ({
  children,
  ...headerProps
}: PropsWithChildren<ComponentProps<typeof Header>>): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const { displayName } = useUser()
  const unreadCount = useUnreadCount()

  return (
    <>
      <Header
        {...headerProps}
        notifications={{
          unreadCount,
          onPress: () => navigation.navigate('Notifications', undefined, { pop: true }),
        }}
        account={{
          name: displayName,
          onPress: () => navigation.navigate('Account', undefined, { pop: true }),
        }}
      />
      {children}
      <SyncBanners />
      <NotSavedBanner />
      <ScheduleFailureBanner />
    </>
  )
}
