import { useFocusEffect } from '@react-navigation/native'
import { useCallback, type ReactElement } from 'react'

import { Screen } from '@/components/layout/Screen'
import { HeaderTabs } from '@/components/navigation/HeaderTabs'
import { sizes } from '@/config/theme'
import { useDeadlineCounts } from '@/hooks/useDeadlines'
import { useHasSettlements } from '@/hooks/useHasSettlements'
import { translate } from '@/lang/i18n'
import { AppHeader } from '@/navigation/AppHeader'
import { settlementTabs } from '@/navigation/screens/settlementScreens'
import { taskTabs } from '@/navigation/screens/taskScreens'
import type { RootScreenProps } from '@/navigation/types'
import { headerTabsHeight } from '@/utils/toast'

/** The tabs appear with the user's first settlement. */
export const HomeTabs = ({ navigation, route }: RootScreenProps<'Home'>): ReactElement => {
  const selectedTab = route.params?.tab ?? 'settlements'
  const counts = useDeadlineCounts('Responsible')
  const hasSettlements = useHasSettlements().data

  // The launch toast can appear before the settlements load, so only a known absence counts.
  const tabsHeight = hasSettlements === false ? 0 : sizes.touchTarget
  useFocusEffect(
    useCallback(() => {
      headerTabsHeight.setState(tabsHeight)
      return () => headerTabsHeight.setState(0)
    }, [tabsHeight]),
  )

  const tabs = [
    { value: 'settlements', label: translate('sync.tabs.settlements') },
    {
      value: 'deadlines',
      label: translate('sync.tabs.deadlines'),
      count: counts && counts.overdue + counts.dueSoon,
    },
  ] as const

  return (
    <Screen>
      <AppHeader hasBrand>
        {(hasSettlements || selectedTab === 'deadlines') && (
          <HeaderTabs
            tabs={tabs}
            value={selectedTab}
            onChange={(tab) => navigation.setParams({ tab, involvement: undefined })}
          />
        )}
      </AppHeader>
      {selectedTab === 'settlements' ? <settlementTabs.Settlements /> : <taskTabs.MyDeadlines />}
    </Screen>
  )
}
