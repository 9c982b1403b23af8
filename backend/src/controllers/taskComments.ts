import { randomUUID } from 'node:crypto'

import type { UserContext } from '../context.js'
import {
  findComment,
  insertComment,
  selectCommenterIds,
  selectComments,
} from '../models/taskComments.js'
import { presentComment } from '../presenters/tasks.js'
import { assertWritePermitted } from '../rules/access.js'
import { getTaskPermissions } from '../rules/tasks.js'
import { createPage, type Page, type SequencePageQuery } from '../schemas/pagination.js'
import type { CreateTaskCommentBody, TaskComment } from '../schemas/taskUpdates.js'
import { assertCommentLimit } from '../services/recordLimits.js'
import { recordTaskEvent } from '../services/taskChanges.js'
import { readTask, writeTask } from '../services/taskScope.js'

export const listTaskComments = (
  context: UserContext,
  taskId: string,
  pageQuery: SequencePageQuery,
): Promise<Page<TaskComment>> =>
  readTask(context, taskId, async ({ transaction, settlement }) =>
    createPage(
      await selectComments(transaction, taskId, pageQuery),
      pageQuery.limit,
      ({ sequenceId }) => sequenceId,
      (comment) => presentComment(comment, settlement.namesakeIds),
    ),
  )

export const createTaskComment = (
  context: UserContext,
  taskId: string,
  { id = randomUUID(), body }: CreateTaskCommentBody,
): Promise<TaskComment> =>
  writeTask(context, taskId, async (scope, task) => {
    const { transaction, settlement, userId: authorId, now: createdAt } = scope
    const existingComment = await findComment(transaction, taskId, id)
    if (existingComment) return presentComment(existingComment, settlement.namesakeIds)

    assertWritePermitted(scope, getTaskPermissions(scope, task).canComment)
    const comment = await insertComment(transaction, { id, taskId, authorId, body, createdAt })
    await assertCommentLimit(scope, taskId)

    const commenterIds = await selectCommenterIds(transaction, taskId)
    await recordTaskEvent(scope, task, {
      type: 'TaskCommented',
      details: { note: body },
      notify: {
        kind: 'TaskUpdate',
        recipientIds: [task.assigneeId, task.creatorId, ...commenterIds],
      },
    })
    return presentComment(comment, settlement.namesakeIds)
  })
