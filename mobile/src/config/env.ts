import type { Operator } from '@/gateways/types'

export interface Env {
  /** Has no trailing slash. */
  apiUrl: string
  operator: Operator
}

const requireSetting = (name: string, value: string | undefined): string => {
  if (!value?.trim()) throw new Error(`${name} is not set. See mobile/.env.example.`)
  return value.trim()
}

/** Reads the production settings. Expo inlines each `process.env.EXPO_PUBLIC_*` at build time. */
export const readEnv = (): Env => {
  const apiUrl = requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL)
  if (!/^https:\/\/[^/\s]\S*$/i.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, but is "${apiUrl}"`)
  }

  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    operator: {
      name: requireSetting('EXPO_PUBLIC_OPERATOR_NAME', process.env.EXPO_PUBLIC_OPERATOR_NAME),
      email: requireSetting('EXPO_PUBLIC_OPERATOR_EMAIL', process.env.EXPO_PUBLIC_OPERATOR_EMAIL),
    },
  }
}
