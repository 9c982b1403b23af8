import { render, screen } from '@testing-library/react-native'
import { memo } from 'react'

import { CardSectionList, type CardSection } from '@/components/list/CardSectionList'
import { Text } from '@/components/Text'

interface Item {
  id: string
  title: string
}

const renderRow = jest.fn((item: Item) => <Text>{item.title}</Text>)
const Row = memo(({ item }: { item: Item }) => renderRow(item))

const buildItem = (index: number) => ({ id: String(index), title: `Task ${index}` })

const buildList = (sections: CardSection<Item>[], isLoadingMore = false) => (
  <CardSectionList
    sections={sections}
    keyExtractor={(item) => item.id}
    renderItem={(item) => <Row item={item} />}
    isLoadingMore={isLoadingMore}
    empty={<Text>No tasks</Text>}
  />
)

it('omits the title of an empty section', () => {
  render(
    buildList([
      { key: 'overdue', title: 'Overdue', data: [] },
      { key: 'later', title: 'Later', data: [buildItem(1)] },
    ]),
  )

  expect(screen.getByRole('heading')).toHaveTextContent('Later')
})

it('shows the empty slot when every section is empty', () => {
  render(buildList([{ key: 'overdue', title: 'Overdue', data: [] }]))

  expect(screen.getByText('No tasks')).toBeOnTheScreen()
})

it('labels the next-page spinner for screen readers', () => {
  render(buildList([{ key: 'all', data: [buildItem(1)] }], true))

  expect(screen.getByLabelText('Loading')).toHaveProp('accessible', true)
})

it('mounts only the first rows of 500', () => {
  render(buildList([{ key: 'all', data: [...Array(500).keys()].map(buildItem) }]))

  expect(screen.getAllByText(/^Task/).length).toBeLessThan(20)
})

it('re-renders only the memoized row that changed', () => {
  const [first, second] = [1, 2].map(buildItem)
  const renamedItem = { ...second, title: 'Renamed' }
  render(buildList([{ key: 'all', data: [first, second] }]))
  renderRow.mockClear()

  screen.rerender(buildList([{ key: 'all', data: [first, renamedItem] }]))

  expect(renderRow.mock.calls).toEqual([[renamedItem]])
})
