import { RootStack } from '@/navigation/RootStack'

const BlankScreen = (): null => null

export const taskTabs = {
  MyDeadlines: BlankScreen,
  Tasks: BlankScreen,
  Activity: BlankScreen,
}

export const taskScreens = (
  <>
    <RootStack.Screen name="TaskDetail" component={BlankScreen} />
    <RootStack.Screen name="TaskForm" component={BlankScreen} />
    <RootStack.Screen name="Notifications" component={BlankScreen} />
    <RootStack.Screen name="NotificationSettings" component={BlankScreen} />
  </>
)
