import { translate } from '@/lang/i18n'
import type { Person } from '@/types/api'
import { createExcerpt } from '@/utils/excerpt'

/** Tom: “Valuer is booked for today”. The user with `userId` is "You". */
export const formatQuote = (author: Person, text: string, userId: string): string =>
  translate('deadlines.quote', {
    name: author.id === userId ? translate('common.you') : author.shortName,
    text: createExcerpt(text),
  })
