import { StackActions } from '@react-navigation/native'
import { useEffect } from 'react'
import { Linking } from 'react-native'

import { useIsSignedIn } from '@/context/SessionContext'
import { useStore } from '@/hooks/useStore'
import { navigationRef, openAlertTarget, openRecord } from '@/navigation/rootNavigation'
import { parseAppLink, pendingLink, type AppLink } from '@/utils/appLinks'

/** The links whose screens need no session. */
const PUBLIC_PATHS: AppLink['path'][] = ['reset-password']

const openAppLink = (link: AppLink): void => {
  switch (link.path) {
    case 'record':
      return openRecord(link)
    case 'deadlines':
      return openAlertTarget({ kind: 'MyDeadlines' })
    case 'notifications':
      return openAlertTarget({ kind: 'Notifications' })
    case 'notification-settings':
      return navigationRef.navigate('NotificationSettings', undefined, { pop: true })
    case 'join':
      // A new screen, because one that is already open keeps its own code.
      return navigationRef.dispatch(StackActions.push('JoinSettlement', { code: link.code }))
    case 'confirm-email':
      return navigationRef.navigate('ConfirmEmail', { code: link.code }, { pop: true })
    case 'reset-password':
      return navigationRef.navigate('ResetPassword', { token: link.token }, { pop: true })
  }
}

const handleUrl = (url: string | null): void => {
  const link = url && parseAppLink(url)
  if (!link) return

  if (PUBLIC_PATHS.includes(link.path)) openAppLink(link)
  else pendingLink.setState(link)
}

/** Opens the screen of each link that starts or reaches the app, after sign-in if it needs one. */
export const useAppLinks = (): void => {
  const isSignedIn = useIsSignedIn()
  const link = useStore(pendingLink)

  useEffect(() => {
    const handleInitialUrl = async (): Promise<void> => handleUrl(await Linking.getInitialURL())
    void handleInitialUrl()

    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url))
    return () => {
      subscription.remove()
      pendingLink.setState(null)
    }
  }, [])

  useEffect(() => {
    if (!isSignedIn || !link) return
    pendingLink.setState(null)
    openAppLink(link)
  }, [isSignedIn, link])
}
