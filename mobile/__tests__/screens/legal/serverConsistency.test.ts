import { LEGAL_VERSION } from '@/config/legal'
import { auth } from '@/lang/en/auth'
import { privacy } from '@/lang/en/legalTexts/privacy'

import {
  EXPIRED_INVITE_RETENTION_DAYS,
  IDEMPOTENCY_KEY_RETENTION_DAYS,
  INVITE_LIFETIME_DAYS,
  MAIL_RETENTION_DAYS,
  RESET_TOKEN_LIFETIME_MINUTES,
  SESSION_IDLE_DAYS,
  SESSION_LIFETIME_DAYS,
} from '../../../../backend/src/config/durations'
import { CURRENT_LEGAL_VERSION } from '../../../../backend/src/config/legal'

it('bundles the server’s legal version', () => {
  expect(LEGAL_VERSION).toBe(CURRENT_LEGAL_VERSION)
})

it.each([
  `${SESSION_IDLE_DAYS} days without use, or ${SESSION_LIFETIME_DAYS} days in all`,
  `until it is used, or ${RESET_TOKEN_LIFETIME_MINUTES} minutes`,
  `works for ${INVITE_LIFETIME_DAYS} days, and is kept for up to ${EXPIRED_INVITE_RETENTION_DAYS} days`,
  `an email was sent:** ${MAIL_RETENTION_DAYS} days`,
  `being saved twice:** ${IDEMPOTENCY_KEY_RETENTION_DAYS} days`,
])('states the server’s retention period "%s" in the privacy notice', (statement) => {
  expect(privacy.body).toContain(statement)
})

it('states the server’s token lifetime on Reset password', () => {
  expect(auth.resetPassword.codeHint).toContain(`${RESET_TOKEN_LIFETIME_MINUTES} minutes`)
})
