import { useNavigation } from '@react-navigation/native'
import type { ComponentProps, ReactElement, ReactNode } from 'react'

import { Header } from '@/components/navigation/Header'
import { useIsSignedIn } from '@/context/SessionContext'
import { SignedInHeader } from '@/navigation/SignedInHeader'
import type { RootNavigation } from '@/navigation/types'

interface AppHeaderProps extends Pick<
  ComponentProps<typeof Header>,
  'title' | 'hasBrand' | 'onBack'
> {
  /** Shown between the bar and the sync banners, while signed in. */
  children?: ReactNode
}

/** The header of every screen. Signed in, it adds the bell, the avatar and the sync banners. */
export const AppHeader = ({ children, ...headerProps }: AppHeaderProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const isSignedIn = useIsSignedIn()
  const openLegalHub = (): void => navigation.navigate('LegalHub', undefined, { pop: true })

  if (!isSignedIn) return <Header {...headerProps} onOpenLegal={openLegalHub} />

  return (
    <SignedInHeader {...headerProps} onOpenLegal={openLegalHub}>
      {children}
    </SignedInHeader>
  )
}
