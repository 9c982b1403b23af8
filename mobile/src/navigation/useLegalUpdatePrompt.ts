import { useEffect, useRef } from 'react'

import { useIsOnline } from '@/hooks/useIsOnline'
import { useHasLegalUpdate } from '@/hooks/useLegalAcceptance'
import { navigationRef } from '@/navigation/rootNavigation'

/**
 * Shows changed legal texts once in each launch, until the user accepts them. The screen can be
 * closed, so it never keeps anyone from a deadline.
 */
export const useLegalUpdatePrompt = (): void => {
  const hasLegalUpdate = useHasLegalUpdate()
  const isOnline = useIsOnline()
  const hasPromptedRef = useRef(false)

  useEffect(() => {
    if (!hasLegalUpdate || !isOnline || hasPromptedRef.current) return
    hasPromptedRef.current = true
    navigationRef.navigate('LegalUpdate')
  }, [hasLegalUpdate, isOnline])
}
