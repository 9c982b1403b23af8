import { darkTheme, lightTheme } from '@/config/theme'

import config from '../../app.config'

const getPluginOptions = (name) => config.plugins.find((plugin) => plugin[0] === name)[1]

it("uses the theme's header colours for the splash screen", () => {
  expect(getPluginOptions('expo-splash-screen')).toMatchObject({
    backgroundColor: lightTheme.colors.header,
    dark: { backgroundColor: darkTheme.colors.header },
  })
})

it('requests no microphone permission', () => {
  expect(getPluginOptions('expo-camera').microphonePermission).toBe(false)
  expect(getPluginOptions('expo-image-picker').microphonePermission).toBe(false)
  expect(config.android.blockedPermissions).toContain('android.permission.RECORD_AUDIO')
})

it('explains reading from and saving to the photo library', () => {
  expect(getPluginOptions('expo-image-picker').photosPermission).toMatch(/^Keyday/)
  expect(config.ios.infoPlist.NSPhotoLibraryAddUsageDescription).toMatch(/^Keyday/)
})

it('allows no cleartext traffic to the internet', () => {
  expect(getPluginOptions('expo-build-properties').android.usesCleartextTraffic).toBe(false)
  expect(config.ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false)
})

it('excludes app data from Android backups', () => {
  expect(config.android.allowBackup).toBe(false)
})

it('declares the permission for exact alarms', () => {
  expect(config.android.permissions).toContain('android.permission.SCHEDULE_EXACT_ALARM')
})

it('keeps a left-to-right layout in every device language', () => {
  expect(getPluginOptions('expo-localization').supportsRTL).toBe(false)
})

it('adopts the scene life cycle that Xcode 27 requires', () => {
  expect(getPluginOptions('expo-build-properties').ios.enableSceneSupport).toBe(true)
})

it('declares the background task to iOS', () => {
  expect(config.plugins).toContain('expo-background-task')
})
