import { translate } from '@/lang/i18n'

/** Counts Unicode code points, as the server does. `text.length` counts most emoji twice. */
export const countCharacters = (text: string): number => [...text].length

/** "A, B and C" or "A, B or C". Hermes has no `Intl.ListFormat`. */
export const joinList = (items: readonly string[], conjunction: 'and' | 'or' = 'and'): string => {
  if (items.length < 2) return items.join('')

  return translate(`common.list.${conjunction}`, {
    leadingItems: items.slice(0, -1).join(', '),
    lastItem: items[items.length - 1],
  })
}

/** A string, or the falsy result of a condition that omits it. */
export type OptionalText = string | false | null | undefined

/** Joins the non-empty `parts` into one accessibility label. */
export const joinLabels = (...parts: (OptionalText | OptionalText[])[]): string =>
  parts.flat().filter(Boolean).join(', ')

/** Replaces spaces with no-break spaces, so that a short phrase such as a date wraps as a whole. */
export const preventLineBreaks = (text: string): string => text.replaceAll(' ', '\u00a0')

/** Removes what the server does: zero-width and direction marks, soft hyphens and blank fillers. */
export const removeInvisibleCharacters = (text: string): string =>
  text.replace(/[\p{Default_Ignorable_Code_Point}\u2800]/gu, '')
