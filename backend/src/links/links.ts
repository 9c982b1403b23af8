import { createHmac, timingSafeEqual } from 'node:crypto'

import type { LinkSettings } from '../config/env.js'
import type { User } from '../schemas/account.js'
import type { AppLink } from '../schemas/appLinks.js'

type Subscriber = Pick<User, 'id' | 'email'>

export interface Links {
  settings: LinkSettings
  /** The parameters are in the fragment, which no browser sends, so no log can hold them. */
  getAppUrl: (link: AppLink) => string
  /** Its token is `<user id>.<signature>`, and is valid while the account has this address. */
  getUnsubscribeUrl: (subscriber: Subscriber) => string
  isUnsubscribeTokenValid: (subscriber: Subscriber, token: string) => boolean
}

export const APP_LINK_PREFIX = '/open/'
export const UNSUBSCRIBE_PATH = '/unsubscribe'

export const createLinks = (settings: LinkSettings, secret: string): Links => {
  const createUnsubscribeToken = ({ id, email }: Subscriber): string =>
    `${id}.${createHmac('sha256', secret).update(`unsubscribe:${id}:${email}`).digest('hex')}`

  return {
    settings,

    getAppUrl: ({ path, ...params }) => {
      const url = new URL(APP_LINK_PREFIX + path, settings.PUBLIC_URL)
      url.hash = new URLSearchParams(params).toString()
      return url.href
    },

    getUnsubscribeUrl: (subscriber) => {
      const url = new URL(UNSUBSCRIBE_PATH, settings.PUBLIC_URL)
      url.searchParams.set('token', createUnsubscribeToken(subscriber))
      return url.href
    },

    isUnsubscribeTokenValid: (subscriber, token) => {
      const expected = Buffer.from(createUnsubscribeToken(subscriber))
      const actual = Buffer.from(token)
      return actual.length === expected.length && timingSafeEqual(actual, expected)
    },
  }
}
