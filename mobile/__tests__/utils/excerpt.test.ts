import { createExcerpt } from '@/utils/excerpt'

it('joins the lines of a short note', () => {
  expect(createExcerpt('Side gate\n\nRing twice')).toBe('Side gate Ring twice')
})

it('cuts a long note without splitting an emoji', () => {
  expect(createExcerpt(`a${'🏠'.repeat(100)}`)).toBe(`a${'🏠'.repeat(79)}…`)
})
