import { translate } from '@/lang/i18n'
import { RootStack } from '@/navigation/RootStack'
import { ActivityScreen } from '@/screens/activity/ActivityScreen'
import { AddChecklistScreen } from '@/screens/checklists/AddChecklistScreen'
import { MyDeadlinesScreen } from '@/screens/deadlines/MyDeadlinesScreen'
import { NotificationSettingsScreen } from '@/screens/notifications/NotificationSettingsScreen'
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen'
import { NotSavedScreen } from '@/screens/notSaved/NotSavedScreen'
import { PendingItemsScreen } from '@/screens/pendingItems/PendingItemsScreen'
import { NextStepsScreen } from '@/screens/settlements/nextSteps/NextStepsScreen'
import { TaskDetailScreen } from '@/screens/tasks/TaskDetailScreen'
import { TaskFormScreen } from '@/screens/tasks/TaskFormScreen'
import { TasksScreen } from '@/screens/tasks/TasksScreen'

export const taskTabs = {
  MyDeadlines: MyDeadlinesScreen,
  Tasks: TasksScreen,
  Activity: ActivityScreen,
}

export const taskScreens = (
  <>
    <RootStack.Screen
      name="TaskDetail"
      component={TaskDetailScreen}
      options={{ title: translate('tasks.detail.title') }}
    />
    <RootStack.Screen
      name="TaskForm"
      component={TaskFormScreen}
      options={({ route }) => ({
        title: translate(route.params.taskId ? 'tasks.detail.edit' : 'tasks.newTask'),
      })}
    />
    <RootStack.Screen
      name="PendingItems"
      component={PendingItemsScreen}
      options={({ route }) => ({
        title: translate(`deadlines.pending.${route.params.kind}.title`),
      })}
    />
    <RootStack.Screen
      name="NextSteps"
      component={NextStepsScreen}
      options={{ title: translate('settlements.nextSteps.listTitle') }}
    />
    <RootStack.Screen
      name="AddChecklist"
      component={AddChecklistScreen}
      options={{ title: translate('checklists.title') }}
    />
    <RootStack.Screen
      name="NotSaved"
      component={NotSavedScreen}
      options={{ title: translate('notSaved.title') }}
    />
    <RootStack.Screen
      name="Notifications"
      component={NotificationsScreen}
      options={{ title: translate('notifications.title') }}
    />
    <RootStack.Screen
      name="NotificationSettings"
      component={NotificationSettingsScreen}
      options={{ title: translate('notifications.settings.title') }}
    />
  </>
)
