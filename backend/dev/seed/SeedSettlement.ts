import type { Session } from '../../src/schemas/auth.js'
import type { Role } from '../../src/schemas/common.js'
import type { DocumentType } from '../../src/schemas/documents.js'
import type { Invite } from '../../src/schemas/invites.js'
import type { Settlement } from '../../src/schemas/settlements.js'
import { STAGE_KEYS, type StageFields, type StageKey } from '../../src/schemas/stages.js'
import type { CreateTaskBody } from '../../src/schemas/tasks.js'
import { createSamplePdf } from '../samplePdf.js'
import { getDateInDays } from './relativeTimes.js'
import type { SeedClient } from './SeedClient.js'

export type Team = Record<Role, Session>

interface Property {
  address: string
  price: number
  targetDate: string
}

type TaskFields = Pick<CreateTaskBody, 'title' | 'dueAt'> & Partial<CreateTaskBody>

/** A settlement that its Buyer owns, with one member in each role. */
export class SeedSettlement {
  private constructor(
    private readonly client: SeedClient,
    private readonly team: Team,
    private readonly settlement: Settlement,
  ) {}

  static async create(client: SeedClient, team: Team, property: Property): Promise<SeedSettlement> {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions()
    const body = { ...property, timeZone, holidayRegion: 'IE' }
    const settlement = await client.post<Settlement>(team.Buyer, '/settlements', body)

    for (const role of ['Adviser', 'Lawyer', 'Agent'] as const) {
      const inviteBody = { settlementId: settlement.id, role }
      const { code } = await client.post<Invite>(team.Buyer, '/invites', inviteBody)
      await client.post(team[role], `/invites/${code}/join`)
    }
    return new SeedSettlement(client, team, settlement)
  }

  /** Acts as the Agent for a due date, and otherwise as the stage's owning role. */
  async updateStage(key: StageKey, fields: StageFields): Promise<void> {
    for (const stage of this.settlement.stages.filter((candidate) => candidate.key === key)) {
      const actor = this.team[fields.dueDate ? 'Agent' : stage.ownerRole]
      await this.client.patch(actor, `/stages/${stage.id}`, fields)
    }
  }

  async completeStagesThrough(lastKey: StageKey): Promise<void> {
    for (const key of STAGE_KEYS.slice(0, STAGE_KEYS.indexOf(lastKey) + 1)) {
      await this.updateStage(key, { status: 'Complete' })
    }
  }

  async setDueDates(dayCounts: Partial<Record<StageKey, number>>): Promise<void> {
    for (const [key, dayCount] of Object.entries(dayCounts)) {
      await this.updateStage(key as StageKey, { dueDate: getDateInDays(dayCount) })
    }
  }

  createTask(
    creator: Role,
    assignee: Role,
    fields: TaskFields,
  ): Promise<{ id: string; dueAt: string }> {
    const ids = { settlementId: this.settlement.id, assigneeId: this.team[assignee].user.id }
    return this.client.post(this.team[creator], '/tasks', { ...fields, ...ids })
  }

  completeTask(actor: Role, task: { id: string }): Promise<void> {
    return this.client.patch(this.team[actor], `/tasks/${task.id}`, { done: true })
  }

  async postTaskUpdate(
    actor: Role,
    task: { id: string },
    route: 'comments' | 'seen' | 'remind' | 'extension-request',
    body?: object,
  ): Promise<void> {
    await this.client.post(this.team[actor], `/tasks/${task.id}/${route}`, body)
  }

  uploadDocument(uploader: Role, type: DocumentType, title: string): Promise<{ id: string }> {
    return this.client.uploadFile(
      this.team[uploader],
      `/settlements/${this.settlement.id}/documents`,
      { type, title },
      { name: `${title}.pdf`, content: createSamplePdf(title) },
    )
  }

  /** A `comment` asks for an update. Without one the document is verified. */
  async reviewDocument(reviewer: Role, document: { id: string }, comment?: string): Promise<void> {
    const review = { version: 1, status: comment ? 'RequiresUpdate' : 'Verified', comment }
    await this.client.post(this.team[reviewer], `/documents/${document.id}/reviews`, review)
  }

  openQuery(author: Role, title: string, body: string): Promise<{ id: string }> {
    const query = { settlementId: this.settlement.id, title, body }
    return this.client.post(this.team[author], '/queries', query)
  }

  async replyToQuery(author: Role, query: { id: string }, body: string): Promise<void> {
    await this.client.post(this.team[author], `/queries/${query.id}/messages`, { body })
  }

  resolveQuery(query: { id: string }): Promise<void> {
    return this.client.patch(this.team.Buyer, `/queries/${query.id}`, { resolved: true })
  }

  async cancelSettlement(reason: string): Promise<void> {
    await this.client.post(this.team.Buyer, `/settlements/${this.settlement.id}/cancel`, { reason })
  }
}
