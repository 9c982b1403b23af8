// The app's design tokens, for emails and the link page.

export const LIGHT_COLORS = {
  header: '#1247B5',
  onHeader: '#FFFFFF',
  accent: '#FFC24B',
  background: '#F4F6FA',
  surface: '#FFFFFF',
  border: '#E1E6EF',
  outline: '#7F8AA0',
  text: '#121B2E',
  neutral: '#566178',
  neutralTint: '#EBEEF4',
  primary: '#1652D0',
  onPrimary: '#FFFFFF',
  warning: '#8F4F00',
  danger: '#BB2330',
}
export type ColorName = keyof typeof LIGHT_COLORS

export const DARK_COLORS: Record<ColorName, string> = {
  header: '#12264F',
  onHeader: '#FFFFFF',
  accent: '#FFC24B',
  background: '#0B1220',
  surface: '#151E31',
  border: '#26324A',
  outline: '#6F7C96',
  text: '#EDF1F8',
  neutral: '#A2AEC4',
  neutralTint: '#222D44',
  primary: '#8DB3FF',
  onPrimary: '#0B1220',
  warning: '#FFC870',
  danger: '#FF9A9F',
}

/** Only installed fonts, because a font file would be remote content. */
export const FONT_FAMILY = 'Inter, -apple-system, Segoe UI, Roboto, Helvetica, Arial, sans-serif'
