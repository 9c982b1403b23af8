export const TIME_ZONE = 'Europe/Dublin'

export const VIEWPORTS = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
}
