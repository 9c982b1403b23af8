import type { ReactElement } from 'react'

import { Screen } from '@/components/layout/Screen'
import { HeaderTabs } from '@/components/navigation/HeaderTabs'
import { useDeadlineCounts } from '@/hooks/useDeadlines'
import { useHasSettlements } from '@/hooks/useHasSettlements'
import { translate } from '@/lang/i18n'
import { AppHeader } from '@/navigation/AppHeader'
import { settlementTabs } from '@/navigation/screens/settlementScreens'
import { taskTabs } from '@/navigation/screens/taskScreens'
import type { RootScreenProps } from '@/navigation/types'

/** The tabs appear with the user's first settlement. */
export const HomeTabs = ({ navigation, route }: RootScreenProps<'Home'>): ReactElement => {
  const selectedTab = route.params?.tab ?? 'settlements'
  const counts = useDeadlineCounts('Responsible')
  const hasSettlements = useHasSettlements().data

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
            onChange={(tab) => navigation.setParams({ tab })}
          />
        )}
      </AppHeader>
      {selectedTab === 'settlements' ? <settlementTabs.Settlements /> : <taskTabs.MyDeadlines />}
    </Screen>
  )
}
