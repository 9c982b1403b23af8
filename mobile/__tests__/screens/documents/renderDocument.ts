import type { DocumentDetail } from '@/types/api'

import { renderApp } from '../../support/renderApp'

export const renderDocument = (
  document: DocumentDetail,
  options: Parameters<typeof renderApp>[0] = {},
) =>
  renderApp({
    documents: [document],
    route: ['DocumentDetail', { settlementId: document.settlementId, documentId: document.id }],
    ...options,
  })
