import { getInitials } from '@/utils/names'

it.each([
  ['Erin Byrne', 'EB'],
  ['  erin   mary byrne ', 'EB'],
  ['Erin', 'E'],
  ['E\u0301ilis Ó Sé', 'ÉS'],
  ['𠮷田 太郎', '𠮷太'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected)
})
