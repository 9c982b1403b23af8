import { createNativeStackNavigator } from '@react-navigation/native-stack'

import type { RootStackParamList } from '@/navigation/types'

export const RootStack = createNativeStackNavigator<RootStackParamList>()
