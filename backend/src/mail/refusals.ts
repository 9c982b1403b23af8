import type { NodemailerError } from 'nodemailer'

/** `Sender` includes the server's own limits, such as a quota. */
type RefusalCause = 'Mailbox' | 'Sender' | 'Unknown'

/** An SMTP server's refusal. It holds no text of the reply, which can quote an address. */
export interface MailRefusal {
  replyCode: number
  /** The enhanced status code of RFC 3463, if the reply has one: `5.1.1`. */
  statusCode?: string
  isPermanent: boolean
  cause: RefusalCause
}

const STATUS_CODE_PATTERN = /^\d{3}[ -]#?([45]\.\d{1,3}\.\d{1,3})\b/

/** An unknown, malformed or moved address, a domain without mail, or a disabled or full mailbox. */
const MAILBOX_STATUS_PATTERN = /^[45]\.(1\.(1|2|3|6|10)|2\.[12])$/

/** The usual words for the same, from servers that send no enhanced status code. */
const MAILBOX_TEXT_PATTERN =
  /(no such|unknown|invalid) (user|recipient|mailbox)|(user|recipient|mailbox) (is )?(unknown|not found|unavailable|disabled|full)|unroute?able address/i

/** Postfix and Exim refuse an unknown sender in their reply to RCPT TO, with a mailbox's codes. */
const SENDER_TEXT_PATTERN = /\ssender\s/i

const SERVER_LIMIT_PATTERN = /quota|limit|relay/i

const parseStatusCode = (response: string): string | undefined =>
  STATUS_CODE_PATTERN.exec(response)?.[1]

const classifyRefusal = ({ command, response = '' }: NodemailerError): RefusalCause => {
  const followsRecipient = command === 'RCPT TO' || command === 'DATA'
  if (!followsRecipient || SENDER_TEXT_PATTERN.test(response)) return 'Sender'

  const statusCode = parseStatusCode(response)
  const namesMailbox = statusCode
    ? MAILBOX_STATUS_PATTERN.test(statusCode)
    : MAILBOX_TEXT_PATTERN.test(response)
  if (command === 'RCPT TO' && namesMailbox) return 'Mailbox'

  return SERVER_LIMIT_PATTERN.test(response) ? 'Sender' : 'Unknown'
}

/** Returns undefined for a failure without an SMTP reply, such as a lost connection. */
export const parseMailRefusal = (error: unknown): MailRefusal | undefined => {
  const smtpError = error as NodemailerError
  const { response = '', responseCode, permanent = false } = smtpError
  if (!responseCode) return undefined

  return {
    replyCode: responseCode,
    statusCode: parseStatusCode(response),
    isPermanent: permanent,
    cause: classifyRefusal(smtpError),
  }
}
