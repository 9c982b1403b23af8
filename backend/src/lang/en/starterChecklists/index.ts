import type { ChecklistItem } from '../../../schemas/checklists.js'
import type { Role } from '../../../schemas/common.js'
import { adviserItems } from './adviser.js'
import { agentItems } from './agent.js'
import { buyerItems } from './buyer.js'
import { lawyerItems } from './lawyer.js'

/** The offsets are those of a typical purchase. No text may state a legal period. */
export const starterChecklists: Record<Role, ChecklistItem[]> = {
  Buyer: buyerItems,
  Adviser: adviserItems,
  Lawyer: lawyerItems,
  Agent: agentItems,
}
