import { DARK_COLORS, FONT_FAMILY, LIGHT_COLORS, type ColorName } from '../config/theme.js'
import { translate } from '../lang/i18n.js'
import { html, type Html } from '../utils/html.js'
import type { MailContent, MailLine } from './mailContent.js'

// Mail apps support little CSS, so the layout is tables and the light theme is inline styles.

const COLOR_PROPERTIES = ['color', 'background-color', 'border-color'] as const
type Colors = Partial<Record<(typeof COLOR_PROPERTIES)[number], ColorName>>

const DARK_RULES = COLOR_PROPERTIES.flatMap((property) =>
  Object.entries(DARK_COLORS).map(
    ([name, value]) => `.${property}-${name}{${property}:${value}!important}`,
  ),
)
const DARK_THEME: Html = {
  markup: `<style>@media (prefers-color-scheme:dark){${DARK_RULES.join('\n')}}</style>`,
}
const LAYOUT_TABLE: Html = {
  markup: 'role="presentation" width="100%" cellpadding="0" cellspacing="0"',
}

const TITLE = 'font-size:21px;line-height:27px;font-weight:700'
const BODY = 'font-size:15px;line-height:21px'
const STRONG = `${BODY};font-weight:600`
const CAPTION = 'font-size:13px;line-height:18px'

/** Returns the `style` attribute, and the `class` by which the dark theme overrides `colors`. */
const renderStyle = (colors: Colors, declarations: string): Html => {
  const entries = Object.entries(colors)
  const classNames = entries.map(([property, name]) => `${property}-${name}`)
  const lightColors = entries.map(([property, name]) => `${property}:${LIGHT_COLORS[name]}`)
  return {
    markup: `class="${classNames.join(' ')}" style="${[declarations, ...lightColors].join(';')}"`,
  }
}

const styles = {
  page: renderStyle({ 'background-color': 'background' }, 'margin:0;padding:12px'),
  column: renderStyle(
    { color: 'text' },
    `max-width:520px;margin:0 auto;font-family:${FONT_FAMILY}`,
  ),
  brand: renderStyle(
    { color: 'onHeader', 'background-color': 'header' },
    `${TITLE};padding:14px 16px;border-radius:14px 14px 0 0`,
  ),
  card: renderStyle(
    { 'background-color': 'surface', 'border-color': 'border' },
    'padding:16px;border:1px solid;border-top:0;border-radius:0 0 14px 14px',
  ),
  heading: renderStyle({ color: 'text' }, `${TITLE};margin:0 0 8px`),
  introduction: renderStyle({ color: 'neutral' }, `${BODY};margin:0 0 16px`),
  divider: renderStyle({ 'border-color': 'border' }, 'border-top:1px solid'),
  detail: renderStyle({ color: 'neutral' }, CAPTION),
  lineLink: renderStyle(
    { color: 'primary' },
    `${STRONG};display:block;padding:12px 0 12px 16px;text-decoration:none`,
  ),
  button: renderStyle(
    { color: 'onPrimary', 'background-color': 'primary' },
    `${STRONG};display:block;margin-top:8px;padding:16px;border-radius:10px;text-align:center;text-decoration:none`,
  ),
  note: renderStyle({ color: 'neutral' }, `${CAPTION};margin:14px 0 0`),
  code: renderStyle(
    { color: 'text', 'background-color': 'neutralTint' },
    `${BODY};margin:6px 0 0;padding:12px;border-radius:10px;font-family:Menlo,Consolas,monospace;word-break:break-all`,
  ),
  unsubscribe: renderStyle({ color: 'neutral' }, `${CAPTION};display:inline-block;padding:13px`),
}

const renderLine = ({ headline, detail, color, url }: MailLine, index: number): Html =>
  html`<table ${LAYOUT_TABLE} ${index > 0 && styles.divider}>
    <tr>
      <td style="padding:12px 0">
        <div ${renderStyle({ color }, STRONG)}>${headline}</div>
        ${detail && html`<div ${styles.detail}>${detail}</div>`}
      </td>
      <td width="56" align="right">
        <a
          href="${url}"
          aria-label="${translate('mail.openLabel', { headline })}"
          ${styles.lineLink}
          >${translate('mail.open')}</a
        >
      </td>
    </tr>
  </table>`

const renderCard = ({ heading, introduction, lines, button, code, footnote }: MailContent): Html =>
  html`<h1 ${styles.heading}>${heading}</h1>
    ${introduction && html`<p ${styles.introduction}>${introduction}</p>`} ${lines?.map(renderLine)}
    ${button && html`<a href="${button.url}" ${styles.button}>${button.label}</a>`}
    ${
      code &&
      html`<p ${styles.note}>${code.label}</p>
        <p ${styles.code}>${code.value}</p>`
    }
    <p ${styles.note}>${footnote}</p>`

const renderUnsubscribeRow = (url: string): Html =>
  html`<tr>
    <td align="center">
      <a href="${url}" ${styles.unsubscribe}>${translate('mail.unsubscribe')}</a>
    </td>
  </tr>`

/** The document loads no image, font or stylesheet. */
export const renderHtml = (content: MailContent): string =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="format-detection" content="date=no, telephone=no" />
        <title>${content.subject}</title>
        ${DARK_THEME}
      </head>
      <body ${styles.page}>
        <table ${LAYOUT_TABLE} ${styles.column}>
          <tr>
            <td ${styles.brand}>${translate('mail.brand')}</td>
          </tr>
          <tr>
            <td ${styles.card}>${renderCard(content)}</td>
          </tr>
          ${content.unsubscribeUrl && renderUnsubscribeRow(content.unsubscribeUrl)}
        </table>
      </body>
    </html>`.markup
