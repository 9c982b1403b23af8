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

/** For a request that sets a password. */
export const passwordSubmissionSchema = z.object({
  submissionId: z
    .uuidv4()
    .optional()
    .describe(
      'A random secret that one form keeps for all of its attempts. With it, a repeat succeeds until the password changes again, for up to 24 hours.',
    ),
  revision: revisionSchema,
})
export type PasswordSubmission = z.output<typeof passwordSubmissionSchema>
