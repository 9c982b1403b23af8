import type { UserContext } from '../context.js'
import { selectEvents } from '../models/events.js'
import { presentEvent } from '../presenters/events.js'
import type { ActivityEvent, ActivityListQuery } from '../schemas/activity.js'
import { createPage, type Page } from '../schemas/pagination.js'
import { readSettlement } from '../services/settlementScope.js'

export const listActivity = (
  context: UserContext,
  query: ActivityListQuery,
): Promise<Page<ActivityEvent>> =>
  readSettlement(context, { kind: 'Settlement', id: query.settlementId }, async (scope) =>
    createPage(
      await selectEvents(scope.transaction, query),
      query.limit,
      ({ id }) => id,
      (event) => presentEvent(event, scope.userId),
    ),
  )
