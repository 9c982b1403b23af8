import { parseLegalText } from '@/screens/legal/parseLegalText'

it('starts a section at each heading and skips blank lines', () => {
  expect(parseLegalText('\n# First\nOne.\nTwo.\n\n# Second\nThree.\n')).toMatchObject([
    { heading: 'First', paragraphs: [{ text: 'One.' }, { text: 'Two.' }] },
    { heading: 'Second', paragraphs: [{ text: 'Three.' }] },
  ])
})

it('separates the marker and the term of a list item', () => {
  const [{ paragraphs }] = parseLegalText('# Retention\n- **An invite:** 7 days.')

  expect(paragraphs).toEqual([{ isListItem: true, term: 'An invite:', text: '7 days.' }])
})

it('treats markers inside a line as text', () => {
  const text = 'Run by Unit # 4 - **Homes** Ltd.'

  expect(parseLegalText(`# Contact\n${text}`)).toEqual([
    { heading: 'Contact', paragraphs: [{ isListItem: false, text }] },
  ])
})
