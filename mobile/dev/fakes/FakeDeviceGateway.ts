import type { ClockSettings, DeviceGateway } from '@/gateways/types'

export class FakeDeviceGateway implements DeviceGateway {
  appVersion = '1.0.0'
  timeZone = 'Europe/Dublin'
  currencyCode = 'EUR'
  hapticCount = 0
  openSettingsCount = 0
  readonly copiedTexts: string[] = []
  readonly sharedTexts: string[] = []

  async playCompletionHaptic(): Promise<void> {
    this.hapticCount += 1
  }

  async copyText(text: string): Promise<void> {
    this.copiedTexts.push(text)
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text)
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1
  }

  getTimeZone(): string {
    return this.timeZone
  }

  getClockSettings(): ClockSettings {
    return { timeZone: this.timeZone, uses24hourClock: null }
  }

  getCurrencyCode(): string {
    return this.currencyCode
  }

  getCountryCode(): string {
    return 'IE'
  }
}
