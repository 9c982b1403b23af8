import { publishLiveMessage } from '../models/events.js'
import { deleteRecordNotifications, selectViewerIds } from '../models/recordViewers.js'
import type { SettlementScope } from './settlementScope.js'

/**
 * Runs `saveChange`, which may hide the record from some members. Those members lose its
 * notifications, and their apps drop it. The transaction must bypass row-level security.
 */
export const changeRecordAccess = async (
  { transaction, settlement, changedKinds }: SettlementScope,
  ref: { kind: 'Task' | 'Document'; id: string },
  saveChange: () => Promise<void>,
): Promise<void> => {
  const previousIds = await selectViewerIds(transaction, settlement.id, ref)
  await saveChange()
  const currentIds = await selectViewerIds(transaction, settlement.id, ref)

  const removedIds = previousIds.filter((id) => !currentIds.includes(id))
  const addedIds = currentIds.filter((id) => !previousIds.includes(id))
  if (removedIds.length === 0 && addedIds.length === 0) return

  changedKinds.add(ref.kind)
  await deleteRecordNotifications(transaction, settlement.id, ref, removedIds)
  await publishLiveMessage(transaction, [...removedIds, ...addedIds], {
    type: 'RecordChanged',
    settlementId: settlement.id,
    refKind: ref.kind,
    refId: ref.id,
  })
}
