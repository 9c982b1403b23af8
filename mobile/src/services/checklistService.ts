import type { AxiosInstance } from 'axios'

import { readBody } from '@/services/http/requests'
import type {
  AddChecklistBody,
  ChecklistList,
  ChecklistPreview,
  ChecklistResult,
  PreviewChecklistBody,
  Role,
  SaveChecklistBody,
  SavedChecklist,
} from '@/types/api'

/** The starter checklist of `role`, and the user's saved ones. */
export const listChecklists = (http: AxiosInstance, role: Role): Promise<ChecklistList> =>
  readBody(http.get('/me/checklists', { params: { role } }))

/** An existing `body.id` replaces that checklist. */
export const saveChecklist = (
  http: AxiosInstance,
  body: SaveChecklistBody,
): Promise<SavedChecklist> => readBody(http.post('/me/checklists', body))

export const deleteChecklist = (http: AxiosInstance, id: string): Promise<void> =>
  readBody(http.delete(`/me/checklists/${id}`))

export const previewChecklist = (
  http: AxiosInstance,
  settlementId: string,
  body: PreviewChecklistBody,
): Promise<ChecklistPreview> =>
  readBody(http.post(`/settlements/${settlementId}/checklist-preview`, body))

export const addChecklist = (
  http: AxiosInstance,
  settlementId: string,
  body: AddChecklistBody,
): Promise<ChecklistResult> => readBody(http.post(`/settlements/${settlementId}/checklist`, body))
