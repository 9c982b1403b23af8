import { screen } from '@testing-library/react-native'
import { useColorScheme } from 'react-native'

import { Text } from '@/components/Text'
import { darkTheme } from '@/config/theme'

import { renderComponent } from './renderComponent'

it('themes every component from one reading of the colour scheme', () => {
  jest.mocked(useColorScheme).mockReturnValueOnce('dark')

  renderComponent(
    <>
      <Text>First</Text>
      <Text>Second</Text>
    </>,
  )

  expect(screen.getByText('First')).toHaveStyle({ color: darkTheme.colors.text })
  expect(screen.getByText('Second')).toHaveStyle({ color: darkTheme.colors.text })
})
