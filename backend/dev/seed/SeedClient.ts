import { addHours, addMinutes, min, startOfHour } from 'date-fns'
import type { Express } from 'express'
import supertest, { type Test } from 'supertest'

import { createApp } from '../../src/app.js'
import type { Dependencies } from '../../src/context.js'
import { dispatchDueAlerts } from '../../src/jobs/dispatchDueAlerts.js'
import type { Session } from '../../src/schemas/auth.js'
import { skipEmailConfirmation } from '../skipEmailConfirmation.js'

const MINUTES_PER_REQUEST = 2

/** Calls the real API on a clock that starts in the past, so the seed has a true history. */
export class SeedClient {
  private readonly app: Express

  constructor(
    private readonly dependencies: Dependencies,
    private now: Date,
  ) {
    this.app = createApp({ ...dependencies, getNow: () => this.now }, 0)
  }

  /** Moves the clock forward, sending the alerts that fall due on the way. */
  async advanceClock(time: Date): Promise<void> {
    while (this.now < time) {
      await dispatchDueAlerts(this.dependencies, this.now)
      this.now = min([startOfHour(addHours(this.now, 1)), time])
    }
  }

  async registerUser(login: object): Promise<Session> {
    const request = supertest(this.app).post('/auth/register').send(login)
    const session = await this.readBody<Session>(request)
    await skipEmailConfirmation(this.dependencies.database, session.user.id)
    return session
  }

  async post<Result>(user: Session, path: string, body: object = {}): Promise<Result> {
    const headers = await this.getAuthHeaders(user)
    return this.readBody(supertest(this.app).post(path).set(headers).send(body))
  }

  async patch(user: Session, path: string, body: object): Promise<void> {
    const headers = await this.getAuthHeaders(user)
    await this.readBody(supertest(this.app).patch(path).set(headers).send(body))
  }

  async uploadFile<Result>(
    user: Session,
    path: string,
    fields: Record<string, string>,
    file: { name: string; content: Buffer },
  ): Promise<Result> {
    const headers = await this.getAuthHeaders(user)
    const request = supertest(this.app).post(path).set(headers).field(fields)
    return this.readBody(request.attach('file', file.content, file.name))
  }

  private async getAuthHeaders({ refreshToken }: Session): Promise<Record<string, string>> {
    const { accessToken } = await this.readBody<Session>(
      supertest(this.app).post('/auth/refresh').send({ refreshToken }),
    )
    this.now = addMinutes(this.now, MINUTES_PER_REQUEST)
    return { Authorization: `Bearer ${accessToken}` }
  }

  private async readBody<Result>(request: Test): Promise<Result> {
    const response = await request
    if (!response.ok) throw new Error(`Seed request ${request.url} failed: ${response.text}`)
    return response.body
  }
}
