import { errorDetails, errors, rateLimits } from './errors.js'
import { alerts, events, headlines } from './events.js'
import { labels } from './labels.js'
import { mail } from './mail.js'
import { pages } from './pages.js'

export const en = {
  alerts,
  errorDetails,
  errors,
  events,
  headlines,
  labels,
  mail,
  pages,
  rateLimits,
}
