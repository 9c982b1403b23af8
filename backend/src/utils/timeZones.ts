/** A fixed offset as devices report it: "+02:00", "GMT+0530", "UTC-5". */
const OFFSET_PATTERN = /^(?:GMT|UTC)?([+-])(\d{1,2}):?([0-5]\d)?$/

/** A zone without daylight saving for each offset that Etc/GMT lacks, by hours east of UTC. */
const FRACTIONAL_OFFSET_ZONES = new Map([
  [-9.5, 'Pacific/Marquesas'],
  [3.5, 'Asia/Tehran'],
  [4.5, 'Asia/Kabul'],
  [5.5, 'Asia/Kolkata'],
  [5.75, 'Asia/Kathmandu'],
  [6.5, 'Asia/Yangon'],
  [8.75, 'Australia/Eucla'],
  [9.5, 'Australia/Darwin'],
])

const getOffsetZone = ([, sign, hours, minutes = '0']: RegExpExecArray): string => {
  const hourCount = Number(hours) + Number(minutes) / 60
  // The sign in an Etc/GMT name is inverted.
  const wholeHourZone = `Etc/GMT${sign === '+' ? '-' : '+'}${hourCount}`
  return FRACTIONAL_OFFSET_ZONES.get(sign === '+' ? hourCount : -hourCount) ?? wholeHourZone
}

const findCanonicalName = (timeZone: string): string | undefined => {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone
  } catch {
    return undefined
  }
}

/**
 * Replaces an offset or a one-word alias with an Area/Location name or UTC. PostgreSQL would invert
 * "+02:00", and read "CET" as an offset without daylight saving.
 */
export const normalizeTimeZone = (timeZone: string): string => {
  if (timeZone.includes('/')) return timeZone
  const offset = OFFSET_PATTERN.exec(timeZone)
  return offset ? getOffsetZone(offset) : (findCanonicalName(timeZone) ?? timeZone)
}

/** Whether `timeZone` is a normalized name that Intl, which formats a digest's times, knows. */
export const isTimeZoneName = (timeZone: string): boolean =>
  timeZone === 'UTC' || (timeZone.includes('/') && findCanonicalName(timeZone) !== undefined)
