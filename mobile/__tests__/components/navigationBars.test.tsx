import { render, screen, userEvent } from '@testing-library/react-native'

import { Header } from '@/components/navigation/Header'
import { TabBar } from '@/components/navigation/TabBar'
import { OfflineBanner } from '@/components/sync/OfflineBanner'

it('offers only the legal hub in a signed-out header', () => {
  render(<Header onOpenLegal={jest.fn()} />)

  expect(screen.getByRole('button')).toHaveAccessibleName('Legal hub')
})

it('caps the unread badge and keeps the exact count in the label', () => {
  render(
    <Header onOpenLegal={jest.fn()} notifications={{ unreadCount: 120, onPress: jest.fn() }} />,
  )

  expect(screen.getByRole('button', { name: 'Notifications, 120 unread' })).toHaveTextContent(
    /99\+/,
  )
})

it('counts queued edits in the offline banner', () => {
  render(<OfflineBanner pendingCount={2} />)

  expect(screen.getByText('2 to sync')).toBeOnTheScreen()
})

it('reports the tab that was tapped', async () => {
  const onChange = jest.fn()
  const tabs = [
    { value: 'home', label: 'Home', icon: 'home' },
    { value: 'tasks', label: 'Tasks', icon: 'task-alt' },
  ] as const
  render(<TabBar tabs={tabs} value="home" onChange={onChange} />)

  await userEvent.press(screen.getByRole('tab', { selected: false }))

  expect(onChange).toHaveBeenCalledWith('tasks')
})
