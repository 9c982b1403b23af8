import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'

import { Screen } from '@/components/layout/Screen'
import { TabBar } from '@/components/navigation/TabBar'
import { translate } from '@/lang/i18n'
import { documentTabs } from '@/navigation/screens/documentScreens'
import { settlementTabs } from '@/navigation/screens/settlementScreens'
import { taskTabs } from '@/navigation/screens/taskScreens'
import { SettlementHeader } from '@/navigation/SettlementHeader'
import { SettlementPrefetcher } from '@/navigation/SettlementPrefetcher'
import type { RootScreenProps, SettlementTabParamList } from '@/navigation/types'

const Tab = createBottomTabNavigator<SettlementTabParamList>()

const tabIcons = [
  { value: 'SettlementHome', icon: 'home' },
  { value: 'Stages', icon: 'flag' },
  { value: 'Tasks', icon: 'task-alt' },
  { value: 'Documents', icon: 'folder' },
  { value: 'PropertyQueries', icon: 'forum' },
  { value: 'Activity', icon: 'history' },
] as const

const renderTabBar = ({ state, navigation }: BottomTabBarProps): ReactElement => (
  <TabBar<string>
    tabs={tabIcons.map((tab) => ({ ...tab, label: translate(`sync.tabs.${tab.value}`) }))}
    value={state.routeNames[state.index]}
    onChange={(name) => navigation.navigate(name)}
  />
)

export const SettlementTabs = ({
  navigation,
  route,
}: RootScreenProps<'Settlement'>): ReactElement => {
  const params = { settlementId: route.params.settlementId }

  return (
    <Screen>
      <SettlementPrefetcher {...params} />
      <SettlementHeader {...params} onBack={() => navigation.pop()} />
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Group navigationKey={params.settlementId}>
          <Tab.Screen
            name="SettlementHome"
            component={settlementTabs.SettlementHome}
            initialParams={params}
          />
          <Tab.Screen name="Stages" component={settlementTabs.Stages} initialParams={params} />
          <Tab.Screen name="Tasks" component={taskTabs.Tasks} initialParams={params} />
          <Tab.Screen name="Documents" component={documentTabs.Documents} initialParams={params} />
          <Tab.Screen
            name="PropertyQueries"
            component={documentTabs.PropertyQueries}
            initialParams={params}
          />
          <Tab.Screen name="Activity" component={taskTabs.Activity} initialParams={params} />
        </Tab.Group>
      </Tab.Navigator>
    </Screen>
  )
}
