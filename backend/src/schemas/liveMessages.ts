import { z } from 'zod'

import { idSchema, recordKindSchema } from './common.js'

export const liveMessageSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('RecordChanged'),
      settlementId: idSchema,
      refKind: recordKindSchema,
      refId: idSchema,
    }),
    z.object({ type: z.literal('AccessEnded'), settlementId: idSchema }),
    z.object({
      type: z.literal('NotificationsRead'),
      refId: idSchema.optional().describe('Set when all of them are about this record.'),
    }),
    z.object({ type: z.literal('AccountChanged') }),
    z.object({ type: z.literal('MessagesMissed') }),
  ])
  .meta({
    id: 'LiveMessage',
    description: 'The payload of the socket.io event "message". It carries ids, never content.',
  })
export type LiveMessage = z.output<typeof liveMessageSchema>
