import { config as loadEnvFile } from 'dotenv'

/** Fails once, before any test file starts a server. */
export default () => {
  loadEnvFile({ quiet: true })
  if (!process.env.DATABASE_URL) {
    throw new Error('Set DATABASE_URL in the environment or in backend/.env')
  }
}
