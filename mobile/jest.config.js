const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
})

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With an empty cache, a file's first render also transforms React Native's lazy modules.
  testTimeout: 120_000,
}
