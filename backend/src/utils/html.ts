/** Markup that `html` inserts without escaping. */
export interface Html {
  markup: string
}

type HtmlValue = Html | Html[] | string | false | undefined

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
}

const toMarkup = (value: HtmlValue): string => {
  if (!value) return ''
  if (typeof value === 'string') return value.replace(/[&<>"']/g, (match) => ENTITIES[match] ?? '')
  return Array.isArray(value) ? value.map(toMarkup).join('') : value.markup
}

/** A template tag that escapes each string value, and omits `false` and `undefined`. */
export const html = (literals: TemplateStringsArray, ...values: HtmlValue[]): Html => ({
  markup: String.raw({ raw: literals }, ...values.map(toMarkup)),
})
