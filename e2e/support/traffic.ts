import { errors, type Page, type Request, type Response } from '@playwright/test'

import { getApiUrl } from './serverUrls'

export interface RecordedResponse {
  path: string
  bodyBytes: number
}

/** Longer than the app's longest delay before a refetch. */
const IDLE_TIMEOUT_MS = 1500

export const isApiRequest = (request: Request): boolean => request.url().startsWith(getApiUrl())

export const waitUntilApiIdle = async (page: Page): Promise<void> => {
  try {
    while (true) {
      const requests = (await page.requests()).filter(isApiRequest)
      await Promise.all(requests.map((request) => request.response()))
      await page.waitForRequest(isApiRequest, { timeout: IDLE_TIMEOUT_MS })
    }
  } catch (error) {
    if (!(error instanceof errors.TimeoutError)) throw error
  }
}

/** Lists the API's responses from the start of `action` until the app is idle again. */
export const recordTraffic = async (
  page: Page,
  action: () => Promise<unknown>,
): Promise<RecordedResponse[]> => {
  const responses: Response[] = []
  const recordResponse = (response: Response): number => responses.push(response)

  page.on('response', recordResponse)
  await action()
  await waitUntilApiIdle(page)
  page.off('response', recordResponse)

  return Promise.all(
    responses
      .filter((response) => isApiRequest(response.request()))
      .map(async (response) => ({
        path: response.url().slice(getApiUrl().length),
        bodyBytes: response.status() === 204 ? 0 : (await response.body()).length,
      })),
  )
}
