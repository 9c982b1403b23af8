import { RootStack } from '@/navigation/RootStack'

const BlankScreen = (): null => null

export const documentTabs = {
  Documents: BlankScreen,
  PropertyQueries: BlankScreen,
}

export const documentScreens = (
  <>
    <RootStack.Screen name="DocumentDetail" component={BlankScreen} />
    <RootStack.Screen name="EditDocument" component={BlankScreen} />
    <RootStack.Screen name="UploadDocument" component={BlankScreen} />
    <RootStack.Screen name="RequestDocument" component={BlankScreen} />
    <RootStack.Screen name="NewPropertyQuery" component={BlankScreen} />
    <RootStack.Screen name="PropertyQueryThread" component={BlankScreen} />
  </>
)
