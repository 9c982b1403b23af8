import type { PublicContext } from '../context.js'

export const checkHealth = async ({ database }: PublicContext): Promise<{ status: 'ok' }> => {
  await database.system.execute('SELECT 1')
  return { status: 'ok' }
}
