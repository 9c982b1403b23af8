import { useNavigation, useRoute } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { ProblemBanner } from '@/components/sync/ProblemBanner'
import { useNotSaved } from '@/hooks/useNotSaved'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'

export const NotSavedBanner = (): ReactElement | null => {
  const navigation = useNavigation<RootNavigation>()
  const route = useRoute()
  const { refusals, unreadableCount } = useNotSaved()
  const count = refusals.length + unreadableCount

  if (count === 0 || route.name === 'NotSaved') return null

  const reviewAction = {
    label: translate('notSaved.review'),
    'aria-label': translate('notSaved.reviewLabel'),
    onPress: () => navigation.navigate('NotSaved', undefined, { pop: true }),
  }

  return (
    <ProblemBanner
      tone="warning"
      message={translate('notSaved.banner', { count })}
      actions={[reviewAction]}
    />
  )
}
