import { createHash } from 'node:crypto'

import type { LinkSettings } from '../config/env.js'
import { translate } from '../lang/i18n.js'
import type { AppLink } from '../schemas/appLinks.js'
import { html, type Html } from '../utils/html.js'
import { APP_LINK_PREFIX } from './links.js'
import { PAGE_STYLES } from './pageStyles.js'

type MessagePageKey = 'unsubscribed' | 'invalidUnsubscribe' | 'failure'
type PageKey = `appLinks.${AppLink['path']}` | 'unknownLink' | 'unsubscribe' | MessagePageKey

const APP_SCHEME = 'keyday://'
const SETTINGS_PATH: AppLink['path'] = 'notification-settings'

const LOGO_PATH =
  'M22.1 1.7a3 3 0 0 1 3.8 0l19 15.4a3 3 0 0 1 1.1 2.3V44a3 3 0 0 1-3 3H5a3 3 0 0 1-3-3V19.4a3 3 0 0 1 1.1-2.3z M21 30.3a6.5 6.5 0 1 1 6 0l2 8.7H19z'

/** Passes the parameters in the URL's fragment, which the server never receives, to the app. */
const SCRIPT = `
const updateAppLink = () => { document.getElementById('app-link').search = location.hash.slice(1) }
updateAppLink()
addEventListener('hashchange', updateAppLink)
`

const getHashSource = (content: string): string =>
  `'sha256-${createHash('sha256').update(content).digest('base64')}'`

/** Allows only the page's own inline script and styles. */
export const PAGE_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src ${getHashSource(SCRIPT)}`,
  `style-src ${getHashSource(PAGE_STYLES)}`,
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ')

const renderPage = (key: PageKey, actions: Html, extraSection?: Html): string =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${translate(`pages.${key}.heading`)}</title>
        ${{ markup: `<style>${PAGE_STYLES}</style>` }}
      </head>
      <body>
        <header>
          <svg viewBox="0 0 48 48" aria-hidden="true">
            <path fill-rule="evenodd" d="${LOGO_PATH}" />
          </svg>
          ${translate('mail.brand')}
        </header>
        <main>
          <section>
            <hgroup>
              <h1>${translate(`pages.${key}.heading`)}</h1>
              <p>${translate(`pages.${key}.body`)}</p>
            </hgroup>
            ${actions}
          </section>
          ${extraSection}
          <small>${translate('pages.safety')}</small>
        </main>
      </body>
    </html>`.markup

const renderAppButton = (path: string): Html =>
  html`<a id="app-link" class="button" href="${APP_SCHEME + path}"
    >${translate('pages.openApp')}</a
  >`

const renderOutlinedButton = (label: string, url: string): Html =>
  html`<a class="button outlined" href="${url}">${label}</a>`

const renderInstallSection = ({ APP_STORE_URL, PLAY_STORE_URL }: LinkSettings): Html =>
  html`<section>
    <hgroup>
      <h2>${translate('pages.install.heading')}</h2>
      <p>${translate('pages.install.body')}</p>
    </hgroup>
    ${APP_STORE_URL && renderOutlinedButton(translate('pages.install.appStore'), APP_STORE_URL)}
    ${PLAY_STORE_URL && renderOutlinedButton(translate('pages.install.playStore'), PLAY_STORE_URL)}
  </section>`

/** `path` is undefined for a link that names no screen. */
export const renderAppLinkPage = (settings: LinkSettings, path?: AppLink['path']): string =>
  renderPage(
    path ? `appLinks.${path}` : 'unknownLink',
    html`${renderAppButton(path ?? '')}
      <small>${translate('pages.phoneHint')}</small>
      ${{ markup: `<script>${SCRIPT}</script>` }}`,
    renderInstallSection(settings),
  )

/** The form posts to the page's own URL, which holds the token. */
export const renderUnsubscribePage = (): string =>
  renderPage(
    'unsubscribe',
    html`<form method="post">
        <button class="button">${translate('pages.unsubscribe.submit')}</button>
      </form>
      ${renderOutlinedButton(translate('pages.unsubscribe.choose'), APP_LINK_PREFIX + SETTINGS_PATH)}`,
  )

export const renderMessagePage = (key: MessagePageKey): string =>
  renderPage(key, renderAppButton(SETTINGS_PATH))
