import { startSmtpServer, type ReceivedMail } from '../../dev/smtpServer.js'

const receivedMail: ReceivedMail[] = []
let isAvailable = true

export const smtpServer = await startSmtpServer((mail) => {
  if (!isAvailable) throw new Error('The mailbox is unavailable')
  receivedMail.push(mail)
})

export const listMail = ({ email }: { email: string }) =>
  receivedMail.filter(({ to }) => to === email)

export const setSmtpAvailable = (value: boolean) => {
  isAvailable = value
}

beforeEach(() => setSmtpAvailable(true))
afterAll(() => smtpServer.close())
