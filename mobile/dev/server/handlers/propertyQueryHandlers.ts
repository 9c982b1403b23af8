import type { PropertyQuery } from '@/types/api'

import { buildPropertyQuery, buildQueryMessage, createId, toPerson } from '../builders'
import type { HandlerContext, Handlers } from '../types'
import {
  getRow,
  getSettlementRow,
  listSettlementRows,
  matchesFilter,
  paginateRows,
} from './lookups'

const getPropertyQuery = (context: HandlerContext, id: string): PropertyQuery =>
  getSettlementRow(context, context.records.propertyQueries, id)

export const propertyQueryHandlers = {
  listPropertyQueries: ({ query }, context) => {
    const rows = listSettlementRows(context, context.records.propertyQueries, query.settlementId)
    return paginateRows(
      rows.filter(({ resolved }) => matchesFilter(resolved, query.resolved)),
      query,
    )
  },
  getPropertyQuery: ({ params }, context) => getPropertyQuery(context, params.id),
  createPropertyQuery: ({ body: { id = createId(), body, ...fields } }, { records, getUser }) => {
    if (!records.propertyQueries.some((row) => row.id === id)) {
      const author = toPerson(getUser())
      const lastMessage = buildQueryMessage({ queryId: id, author, body })
      records.queryMessages.unshift(lastMessage)
      records.propertyQueries.unshift(buildPropertyQuery({ ...fields, id, author, lastMessage }))
    }
    return getRow(records.propertyQueries, id)
  },
  setPropertyQueryResolved: ({ params, body }, context) =>
    Object.assign(getPropertyQuery(context, params.id), body),
  listQueryMessages: ({ params, query }, context) => {
    const { id } = getPropertyQuery(context, params.id)
    return paginateRows(
      context.records.queryMessages.filter(({ queryId }) => queryId === id),
      query,
    )
  },
  createQueryMessage: ({ params, body: { id = createId(), body } }, context) => {
    const { queryMessages } = context.records
    if (!queryMessages.some((message) => message.id === id)) {
      const message = buildQueryMessage({
        id,
        queryId: params.id,
        author: toPerson(context.getUser()),
        body,
      })
      getPropertyQuery(context, params.id).lastMessage = message
      queryMessages.unshift(message)
    }
    return getRow(queryMessages, id)
  },
} satisfies Partial<Handlers>
