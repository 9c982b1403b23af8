import { NavigationContainer, useNavigation } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { screen } from '@testing-library/react-native'

import { Button } from '@/components/buttons/Button'
import { Text } from '@/components/Text'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'

import { pressButton } from './pressButton'
import { renderComponent } from './renderComponent'

const Stack = createNativeStackNavigator()

const Form = ({ isDirty }: { isDirty: boolean }) => {
  const navigation = useNavigation()
  const releaseGuard = useDiscardGuard(isDirty)

  const saveForm = () => {
    releaseGuard()
    navigation.goBack()
  }

  return (
    <>
      <Button label="Back" onPress={navigation.goBack} />
      <Button label="Save" onPress={saveForm} />
      <Button label="Reset" onPress={() => navigation.reset({ routes: [{ name: 'List' }] })} />
    </>
  )
}

const renderStack = ({ isDirty }: { isDirty: boolean }) =>
  renderComponent(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List">{() => <Text>Task list</Text>}</Stack.Screen>
        <Stack.Screen name="Form">{() => <Form isDirty={isDirty} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  )

it('leaves an unchanged form without asking', async () => {
  renderStack({ isDirty: false })

  await pressButton('Back')

  expect(screen.getByText('Task list')).toBeOnTheScreen()
})

it('stays on a changed form when the user keeps editing', async () => {
  renderStack({ isDirty: true })

  await pressButton('Back')
  await pressButton('Keep editing')

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen()
})

it('leaves a changed form when the user discards it', async () => {
  renderStack({ isDirty: true })

  await pressButton('Back')
  await pressButton('Discard')

  expect(await screen.findByText('Task list')).toBeOnTheScreen()
})

it.each(['Save', 'Reset'])('leaves a changed form without asking on "%s"', async (label) => {
  renderStack({ isDirty: true })

  await pressButton(label)

  expect(screen.getByText('Task list')).toBeOnTheScreen()
})
