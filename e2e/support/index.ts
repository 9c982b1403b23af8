export { expect } from '@playwright/test'

export * from './actions'
export * from './api'
export * from './captureScreen'
export * from './dates'
export * from './files'
export * from './fixtures'
export * from './settlements'
