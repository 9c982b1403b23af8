import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, fireEvent, screen } from '@testing-library/react-native'

import { ActionSheet } from '@/components/overlays/ActionSheet'
import { BottomSheet } from '@/components/overlays/BottomSheet'
import { ReasonSheet } from '@/components/overlays/ReasonSheet'
import { Text } from '@/components/Text'

import { pressButton } from './pressButton'
import { renderComponent } from './renderComponent'

it('exposes only the topmost sheet to screen readers', async () => {
  renderComponent(
    <>
      <Text>Screen content</Text>
      <BottomSheet isVisible title="Lower" onClose={jest.fn()}>
        <Text>Lower content</Text>
      </BottomSheet>
      <BottomSheet isVisible title="Upper" onClose={jest.fn()}>
        <Text>Upper content</Text>
      </BottomSheet>
    </>,
  )

  expect(await screen.findByText(/content/)).toHaveTextContent('Upper content')
})

it('keeps a lower sheet covered when its content changes', () => {
  const upperSheet = (
    <BottomSheet isVisible title="Upper" onClose={jest.fn()}>
      <Text>Upper content</Text>
    </BottomSheet>
  )
  const buildSheets = (lowerText: string) => (
    <>
      <BottomSheet isVisible title="Lower" onClose={jest.fn()}>
        <Text>{lowerText}</Text>
      </BottomSheet>
      {upperSheet}
    </>
  )
  renderComponent(buildSheets('Old content'))

  screen.rerender(buildSheets('New content'))

  expect(screen.getByText('New content', { includeHiddenElements: true })).not.toBeVisible()
})

it('closes an action sheet before running the action', async () => {
  const calls: string[] = []
  const actions = [{ label: 'Make owner', onPress: () => calls.push('action') }]
  renderComponent(
    <ActionSheet isVisible title="Tom" actions={actions} onClose={() => calls.push('close')} />,
  )

  await pressButton('Make owner')

  expect(calls).toEqual(['close', 'action'])
})

it('closes a sheet when another screen opens', async () => {
  const Stack = createNativeStackNavigator()
  const navigationRef = createNavigationContainerRef<{ Task: undefined }>()
  const onClose = jest.fn()
  renderComponent(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Members">
          {() => <ActionSheet isVisible title="Tom" actions={[]} onClose={onClose} />}
        </Stack.Screen>
        <Stack.Screen name="Task">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  )
  await screen.findByText('Tom')

  act(() => navigationRef.navigate('Task'))

  expect(onClose).toHaveBeenCalledTimes(1)
})

describe('ReasonSheet', () => {
  const renderWithText = async (text: string) => {
    const handlers = { onSubmit: jest.fn(), onClose: jest.fn() }
    renderComponent(
      <ReasonSheet
        {...handlers}
        isVisible
        title="Block stage"
        label="Reason"
        submitLabel="Block"
        minLength={5}
      />,
    )
    fireEvent.changeText(await screen.findByLabelText('Reason'), text)

    return handlers
  }

  it.each(['', 'Late'])('rejects "%s" as shorter than the minimum', async (text) => {
    const { onSubmit } = await renderWithText(text)

    await pressButton('Block')

    expect(await screen.findByText('Use at least 5 characters')).toBeOnTheScreen()
    expect(onSubmit).not.toHaveBeenCalled()
  })

  it('submits the trimmed text', async () => {
    const { onSubmit } = await renderWithText(' No boundary map ')

    await pressButton('Block')

    expect(onSubmit).toHaveBeenCalledWith('No boundary map', expect.any(Function))
  })

  it('closes without asking when nothing was typed', async () => {
    const { onClose } = await renderWithText('')

    await pressButton('Close')

    expect(onClose).toHaveBeenCalledTimes(1)
  })

  it('keeps typed text when the user declines to discard it', async () => {
    const { onClose } = await renderWithText('No boundary map')

    await pressButton('Close')
    await pressButton('Keep editing')

    expect(onClose).not.toHaveBeenCalled()
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('No boundary map')
  })
})
