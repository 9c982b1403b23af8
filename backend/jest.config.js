import { availableParallelism } from 'node:os'

import { createDefaultEsmPreset } from 'ts-jest'

/** @type {import('jest').Config} */
export default {
  ...createDefaultEsmPreset(),
  moduleNameMapper: { '^(\\.{1,2}/.*)\\.js$': '$1' },
  testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
  globalSetup: '<rootDir>/__tests__/support/checkSettings.js',
  testTimeout: 60_000,
  // On a busy machine, a worker can take longer than the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
  // A worker never frees the ES modules of the test files that it has run.
  workerIdleMemoryLimit: '700MB',
  // A worker holds up to 23 connections, and PostgreSQL allows 100 by default.
  maxWorkers: Math.min(availableParallelism(), 4),
}
