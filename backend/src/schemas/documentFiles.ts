import { z } from 'zod'

import { idInputSchema } from './common.js'

export const uploadParamsSchema = z.object({
  id: idInputSchema,
  uploadId: idInputSchema.describe('The `id` field of the upload.'),
})

export const fileQuerySchema = z.object({
  version: z.coerce.number().pipe(z.int32().min(1)).optional().describe('Defaults to the newest.'),
})
export type FileQuery = z.output<typeof fileQuerySchema>

export const downloadQuerySchema = fileQuerySchema.extend({
  purpose: z
    .enum(['Download', 'View'])
    .optional()
    .describe('The feed records every Download, the default, and one View a member and version.'),
})
export type DownloadQuery = z.output<typeof downloadQuerySchema>

export const fileInfoSchema = z
  .object({
    fileName: z.string().describe('The name of the download, with the extension of its content.'),
    sizeBytes: z.int(),
    mimeType: z.string(),
  })
  .meta({ id: 'FileInfo' })
export type FileInfo = z.output<typeof fileInfoSchema>
