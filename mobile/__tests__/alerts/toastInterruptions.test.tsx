import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'

import { showErrorToast } from '@/utils/errorToast'
import { showSuccessToast } from '@/utils/toast'

import { buildNotification, buildTask, SETTLEMENT_ID } from '../../dev/server/builders'
import { pressButton } from '../components/pressButton'
import { buildDeadlineAlert } from './builders'
import { renderLiveApp } from './liveApp'

const task = buildTask()
const deletion = { type: 'TaskDeleted', refId: task.id, summary: 'Tom deleted a task' } as const

const queryButton = (name: string) => screen.queryByRole('button', { name })

const renderOpenTask = () =>
  renderLiveApp({
    tasks: [task],
    route: ['TaskDetail', { settlementId: SETTLEMENT_ID, taskId: task.id }],
  })

const emitKeyboardEvent = (name: string) =>
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 500, height: 300 } }))

describe('the result of an action', () => {
  it('closes when the user opens another screen', async () => {
    await renderLiveApp()
    act(() => showSuccessToast('Task created'))

    await pressButton('Legal hub')

    expect(queryButton('Task created')).toBeNull()
  })

  it('stays when its screen closes', async () => {
    await renderOpenTask()
    act(() => showSuccessToast('Task saved'))

    await pressButton('Back')

    expect(queryButton('Task saved')).toBeOnTheScreen()
  })

  it('closes when a dialog opens', async () => {
    await renderOpenTask()
    act(() => showSuccessToast('Task saved'))

    await pressButton('Delete task')

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen()
    expect(screen.queryByText('Task saved', { includeHiddenElements: true })).toBeNull()
  })

  it('appears above the footer of the open task', async () => {
    await renderOpenTask()
    fireEvent(screen.getByText('Comment'), 'layout', { nativeEvent: { layout: { height: 80 } } })

    await pressButton('Mark as done')

    expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle({ bottom: 0 })
  })
})

describe('an error while Undo is offered', () => {
  const renderUndoAndError = async () => {
    await renderOpenTask()
    await pressButton('Mark as done')
    act(() => showErrorToast(new Error('Storage is full'), jest.fn()))
  }

  it('appears with Undo', async () => {
    await renderUndoAndError()

    expect(queryButton('Retry')).toBeOnTheScreen()
    expect(queryButton('Undo')).toBeOnTheScreen()
  })

  it('stays when Undo is pressed', async () => {
    await renderUndoAndError()

    await pressButton('Undo')

    expect(queryButton('Retry')).toBeOnTheScreen()
  })
})

describe('an incoming notification', () => {
  it('waits until the form closes', async () => {
    const { receiveNotifications } = await renderOpenTask()
    await pressButton('Edit task')
    await receiveNotifications(buildDeadlineAlert())
    expect(queryButton('View')).toBeNull()

    await pressButton('Back')

    expect(await screen.findByRole('button', { name: 'View' })).toBeOnTheScreen()
  })

  it('waits until the dialog closes', async () => {
    const { receiveNotifications } = await renderOpenTask()
    await pressButton('Delete task')
    await receiveNotifications(buildDeadlineAlert())
    expect(screen.queryByText('View', { includeHiddenElements: true })).toBeNull()

    await pressButton('Cancel')

    expect(await screen.findByRole('button', { name: 'View' })).toBeOnTheScreen()
  })

  it('does not replace the result of an action', async () => {
    const { receiveNotifications } = await renderLiveApp()
    act(() => showSuccessToast('Task created'))

    await receiveNotifications(buildDeadlineAlert())

    expect(queryButton('Task created')).toBeOnTheScreen()
  })

  it('does not replace Undo', async () => {
    const { receiveNotifications } = await renderOpenTask()
    await pressButton('Mark as done')

    await receiveNotifications(buildDeadlineAlert())

    expect(queryButton('Undo')).toBeOnTheScreen()
  })

  it('appears once Undo has closed', async () => {
    const { receiveNotifications } = await renderOpenTask()
    await pressButton('Mark as done')
    await receiveNotifications(buildDeadlineAlert())

    await pressButton('Undo')

    expect(queryButton('View')).toBeOnTheScreen()
  })

  it('waits until the keyboard closes', async () => {
    const { receiveNotifications } = await renderLiveApp()
    emitKeyboardEvent('keyboardDidShow')
    await receiveNotifications(buildDeadlineAlert())
    expect(queryButton('View')).toBeNull()

    emitKeyboardEvent('keyboardDidHide')

    expect(await screen.findByRole('button', { name: 'View' })).toBeOnTheScreen()
  })

  it('shows no toast about the open task', async () => {
    const { receiveNotifications } = await renderOpenTask()

    await receiveNotifications(buildNotification({ type: 'TaskMoved', refId: task.id }))

    expect(queryButton('View')).toBeNull()
  })

  it('offers no View for an item that was deleted after its alert', async () => {
    const { receiveNotifications } = await renderLiveApp()

    await receiveNotifications(buildDeadlineAlert({ refId: task.id }), buildNotification(deletion))

    expect(screen.getByText(deletion.summary)).toBeOnTheScreen()
    expect(queryButton('View')).toBeNull()
  })
})
