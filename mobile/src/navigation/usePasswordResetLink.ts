import { useEffect } from 'react'
import { Linking } from 'react-native'

import { navigationRef } from '@/navigation/rootNavigation'

const RESET_LINK_PATTERN = /\/reset-password\/?\?([^#]*)/

const openResetLink = (url: string | null): void => {
  const queryString = url?.match(RESET_LINK_PATTERN)?.[1]
  const token = new URLSearchParams(queryString).get('token')
  if (token) navigationRef.navigate('ResetPassword', { token }, { pop: true })
}

/** Handles `keyday://reset-password?token=...`, the only link that opens a screen. */
export const usePasswordResetLink = (): void => {
  useEffect(() => {
    const openInitialUrl = async (): Promise<void> => openResetLink(await Linking.getInitialURL())
    void openInitialUrl()

    const subscription = Linking.addEventListener('url', ({ url }) => openResetLink(url))
    return () => subscription.remove()
  }, [])
}
