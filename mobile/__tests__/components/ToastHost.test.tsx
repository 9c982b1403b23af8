import { act, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { showToast, type ToastContent } from '@/utils/toast'

import { pressButton } from './pressButton'
import { renderComponent } from './renderComponent'

const content: ToastContent = {
  title: 'Task done',
  body: 'Book the surveyor',
  tone: 'success',
  icon: 'check',
}

const renderToast = (overrides?: Partial<ToastContent>) => {
  renderComponent(<></>)
  act(() => showToast({ ...content, ...overrides }))
}

it('announces a toast to screen readers', () => {
  renderToast()

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Task done, Book the surveyor',
  )
})

it('calls onPress and hides when the message is tapped', async () => {
  const onPress = jest.fn()
  renderToast({ onPress })

  await pressButton(/^Task done/)

  expect(onPress).toHaveBeenCalledTimes(1)
  expect(screen.queryByText('Task done')).not.toBeOnTheScreen()
})

it('keeps a toast that the action of the previous one shows', async () => {
  renderToast({
    action: { label: 'Undo', onPress: () => showToast({ ...content, title: 'Task reopened' }) },
  })

  await pressButton('Undo')

  expect(screen.getByText('Task reopened')).toBeOnTheScreen()
})
