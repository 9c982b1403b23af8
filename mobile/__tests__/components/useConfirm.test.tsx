import { screen } from '@testing-library/react-native'

import { Button } from '@/components/buttons/Button'
import { useConfirm } from '@/context/ConfirmContext'

import { pressButton } from './pressButton'
import { renderComponent } from './renderComponent'

const DeleteButton = ({ onAnswer }: { onAnswer: (isConfirmed: boolean) => void }) => {
  const confirm = useConfirm()

  return (
    <Button
      label="Delete task"
      onPress={() => confirm({ title: 'Delete this task?', confirmLabel: 'Delete' }).then(onAnswer)}
    />
  )
}

it.each([
  ['Delete', true],
  ['Cancel', false],
])('closes the dialog on "%s" and resolves to %s', async (label, expected) => {
  const onAnswer = jest.fn()
  renderComponent(<DeleteButton onAnswer={onAnswer} />)

  await pressButton('Delete task')
  await pressButton(label)

  expect(onAnswer).toHaveBeenCalledWith(expected)
  expect(screen.queryByText('Delete this task?')).not.toBeOnTheScreen()
})
