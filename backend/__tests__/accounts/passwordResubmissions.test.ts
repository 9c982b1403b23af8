import { randomUUID } from 'node:crypto'

import { sendAccountMail } from '../../src/jobs/sendAccountMail.js'
import { createAccount, createEmail } from '../support/accounts.js'
import {
  NEW_PASSWORD,
  postLogin,
  postPasswordChange,
  postRegistration,
  postResetConfirmation,
  requestResetToken,
} from '../support/auth.js'
import { getTimeInHours, readClock, setClock } from '../support/clock.js'
import { anonymous, dependencies } from '../support/testServer.js'

const REVISED_PASSWORD = 'a corrected passphrase'

describe.each([
  {
    name: 'registration',
    refusalCode: 'EMAIL_TAKEN',
    openForm: async () => {
      const email = createEmail()
      return {
        email,
        postForm: (password, fields) => postRegistration({ email, password, ...fields }),
      }
    },
  },
  {
    name: 'password change',
    refusalCode: 'WRONG_PASSWORD',
    openForm: async () => {
      const account = await createAccount()
      return {
        ...account,
        postForm: (newPassword, fields) => postPasswordChange(account, { newPassword, ...fields }),
      }
    },
  },
  {
    name: 'password reset',
    refusalCode: 'RESET_TOKEN_INVALID',
    openForm: async () => {
      const account = await createAccount()
      const token = await requestResetToken(account)
      return {
        ...account,
        postForm: (password, fields) =>
          anonymous.post('/auth/reset-confirm').send({ token, password, ...fields }),
      }
    },
  },
])('a repeated $name', ({ refusalCode, openForm }) => {
  const submitForm = async (revision = 1) => {
    const form = await openForm()
    const submissionId = randomUUID()
    expect((await form.postForm(NEW_PASSWORD, { submissionId, revision })).ok).toBe(true)
    return { ...form, submissionId }
  }

  it('succeeds, also while the first attempt is running', async () => {
    const { postForm } = await openForm()
    const submissionId = randomUUID()
    const postAttempt = () => postForm(NEW_PASSWORD, { submissionId })

    const responses = [...(await Promise.all([postAttempt(), postAttempt()])), await postAttempt()]

    expect(responses.map(({ ok }) => ok)).toEqual([true, true, true])
  })

  it('sets the password of a higher revision', async () => {
    const { email, postForm, submissionId } = await submitForm()

    await postForm(REVISED_PASSWORD, { submissionId, revision: 2 })

    await postLogin(email, REVISED_PASSWORD).expect(200)
  })

  it('ignores the password of a delayed lower revision', async () => {
    const { email, postForm, submissionId } = await submitForm(2)

    await postForm(REVISED_PASSWORD, { submissionId, revision: 1 })

    await postLogin(email, NEW_PASSWORD).expect(200)
  })

  it('is refused from another form', async () => {
    const { postForm } = await submitForm()

    expect((await postForm(NEW_PASSWORD, { submissionId: randomUUID() })).body.code).toBe(
      refusalCode,
    )
  })

  it('is refused once the password has been reset', async () => {
    const form = await submitForm()
    await sendAccountMail(dependencies, readClock())
    await postResetConfirmation(await requestResetToken(form), REVISED_PASSWORD).expect(204)

    const response = await form.postForm(NEW_PASSWORD, {
      submissionId: form.submissionId,
      revision: 2,
    })

    expect(response.clientError).toBe(true)
    await postLogin(form.email, REVISED_PASSWORD).expect(200)
  })

  it('is refused after 24 hours', async () => {
    const { postForm, submissionId } = await submitForm()
    setClock(getTimeInHours(25))

    expect((await postForm(NEW_PASSWORD, { submissionId })).body.code).toBe(refusalCode)
  })
})

it("gives a revised registration's email and name to the same account", async () => {
  const submissionId = randomUUID()
  const { body: firstSession } = await postRegistration({ submissionId }).expect(201)
  const fields = { email: createEmail(), displayName: 'Erin Walsh' }

  const { body } = await postRegistration({ ...fields, submissionId, revision: 2 }).expect(201)

  expect(body.user).toMatchObject({ ...fields, id: firstSession.user.id })
})
