import { render, screen, userEvent } from '@testing-library/react-native'

import { Button } from '@/components/buttons/Button'

const pressSave = () => userEvent.press(screen.getByRole('button', { name: 'Save' }))

it('submits once on a double tap', async () => {
  const onPress = jest.fn(() => new Promise(() => {}))
  render(<Button label="Save" onPress={onPress} />)

  await pressSave()
  await pressSave()

  expect(onPress).toHaveBeenCalledTimes(1)
})

it('submits again after the first submission has finished', async () => {
  const onPress = jest.fn(async () => {})
  render(<Button label="Save" onPress={onPress} />)

  await pressSave()
  await pressSave()

  expect(onPress).toHaveBeenCalledTimes(2)
})

it('ignores taps while loading', async () => {
  const onPress = jest.fn()
  render(<Button label="Save" isLoading onPress={onPress} />)

  await pressSave()

  expect(screen.getByRole('button')).toBeBusy()
  expect(onPress).not.toHaveBeenCalled()
})
