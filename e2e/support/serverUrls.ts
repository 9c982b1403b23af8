const readUrl = (name: 'E2E_APP_URL' | 'E2E_API_URL'): string => {
  const url = process.env[name]
  if (!url) throw new Error(`${name} is not set until the global setup has run`)
  return url
}

export const getAppUrl = (): string => readUrl('E2E_APP_URL')

export const getApiUrl = (): string => readUrl('E2E_API_URL')
