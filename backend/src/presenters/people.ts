import { translate } from '../lang/i18n.js'
import type { Person } from '../schemas/common.js'

const HONORIFIC_OR_INITIAL_PATTERN = /^(mr|mrs|ms|mx|miss|dr|prof|sir|\p{L})\.?$/iu

/** The first word, unless it cannot stand alone, as in "Dr Okafor", "J. Byrne" or "Byrne, Erin". */
const getShortName = (displayName: string): string => {
  const [firstWord = displayName] = displayName.split(' ', 1)
  const isGivenName = !HONORIFIC_OR_INITIAL_PATTERN.test(firstWord) && !firstWord.endsWith(',')
  return isGivenName ? firstWord : displayName
}

/** `displayName` is null for a deleted account. Those in `namesakeIds` go by their full name. */
export const presentPerson = (
  id: string,
  displayName: string | null,
  namesakeIds: string[],
): Person => {
  if (displayName === null) {
    const label = translate('labels.formerMember')
    return { id, displayName: label, shortName: label }
  }
  return {
    id,
    displayName,
    shortName: namesakeIds.includes(id) ? displayName : getShortName(displayName),
  }
}
