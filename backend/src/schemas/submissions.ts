import { z } from 'zod'

const MAX_REVISION = 100

export const revisionSchema = z
  .int()
  .min(1)
  .max(MAX_REVISION)
  .default(1)
  .describe(
    'Add 1 to resubmit a form with changed values, which then replace the earlier ones. Any other repeat changes nothing.',
  )
