import { getLocales } from 'expo-localization'

let numberFormatter: Intl.NumberFormat | undefined

/** Returns the BCP 47 tag of the device's preferred locale, such as `en-IE`. */
export const getLocaleTag = (): string => getLocales()[0].languageTag

/** Groups digits as the device's locale does: "2,000". */
export const formatNumber = (value: number): string => {
  numberFormatter ??= new Intl.NumberFormat(getLocaleTag())

  return numberFormatter.format(value)
}
