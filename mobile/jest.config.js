const createProject = (platform, testPatterns) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: testPatterns.map((pattern) => `<rootDir>/__tests__/${pattern}`),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  // Time passes only while a test waits, so no toast or `findBy` expires on a slow machine.
  fakeTimers: {
    enableGlobally: true,
    now: new Date('2027-01-08T10:00').getTime(),
    // StatusBar keeps an immediate's handle between tests. Passing a fake handle to the real
    // `clearImmediate` corrupts Node's count of immediates, and Jest then never finishes.
    doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'],
  },
})

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // The remaining tests cover logic that is the same on both platforms.
    createProject('android', ['**/*.test.tsx', '{components,gateways}/*.test.ts']),
  ],
  // With an empty cache, a file's first render also transforms React Native's lazy modules.
  testTimeout: 120_000,
}
