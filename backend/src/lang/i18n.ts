import { I18n } from 'i18n-js'

import { en } from './en/index.js'

/** The dotted path of every string or plural group (`{ one, other }`) in `Tree`. */
type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPath<Tree[Key]>}`
}[keyof Tree & string]

export type TranslationKey = KeyPath<typeof en>
export type TranslationValues = Record<string, string | number | null | undefined>

const i18n = new I18n({ en }, { locale: 'en' })

// The default interpolation rescans inserted values, so a title containing "%{name}" is corrupted.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]))

/** Returns the string at `key`, with each `%{name}` replaced from `values`. */
export const translate = (key: TranslationKey, values?: TranslationValues): string =>
  i18n.t(key, values)
