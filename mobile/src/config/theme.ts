import type { TextStyle } from 'react-native'

import type { Role } from '@/types/api'

/** A semantic colour. Each has a foreground (`color`) and a background (`tint`). */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger' | 'violet'

export interface Theme {
  isDark: boolean
  colors: {
    header: string
    onHeader: string
    onHeaderMuted: string
    accent: string
    onAccent: string
    background: string
    surface: string
    border: string
    outline: string
    text: string
    onPrimary: string
    switchThumb: string
    scrim: string
    shadow: string
  }
  illustration: { paper: string; detail: string; foliage: string }
  tones: Record<Tone, { color: string; tint: string }>
}

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    header: '#1247B5',
    onHeader: '#FFFFFF',
    onHeaderMuted: '#D5E1FA',
    accent: '#FFC24B',
    onAccent: '#121B2E',
    background: '#F4F6FA',
    surface: '#FFFFFF',
    border: '#E1E6EF',
    outline: '#7F8AA0',
    text: '#121B2E',
    onPrimary: '#FFFFFF',
    switchThumb: '#FFFFFF',
    scrim: '#0B122080',
    shadow: '#121B2E3D',
  },
  illustration: { paper: '#FFFFFF', detail: '#B9CDF8', foliage: '#5BBF92' },
  tones: {
    neutral: { color: '#566178', tint: '#EBEEF4' },
    primary: { color: '#1652D0', tint: '#E6EEFD' },
    success: { color: '#12704A', tint: '#DFF4E9' },
    warning: { color: '#8F4F00', tint: '#FFF0D4' },
    danger: { color: '#BB2330', tint: '#FDE7E8' },
    violet: { color: '#6239B8', tint: '#EFE9FC' },
  },
}

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    header: '#12264F',
    onHeader: '#FFFFFF',
    onHeaderMuted: '#D5E1FA',
    accent: '#FFC24B',
    onAccent: '#121B2E',
    background: '#0B1220',
    surface: '#151E31',
    border: '#26324A',
    outline: '#6F7C96',
    text: '#EDF1F8',
    onPrimary: '#0B1220',
    switchThumb: '#EDF1F8',
    scrim: '#000000A6',
    shadow: '#00000099',
  },
  illustration: { paper: '#2F4272', detail: '#5A78BA', foliage: '#4BAE83' },
  tones: {
    neutral: { color: '#A2AEC4', tint: '#222D44' },
    primary: { color: '#8DB3FF', tint: '#1B2C52' },
    success: { color: '#6AD7A4', tint: '#123529' },
    warning: { color: '#FFC870', tint: '#3B2B0E' },
    danger: { color: '#FF9A9F', tint: '#421A20' },
    violet: { color: '#C3A9FF', tint: '#2B2150' },
  },
}

export const roleTones: Record<Role, Tone> = {
  Buyer: 'primary',
  Adviser: 'success',
  Lawyer: 'violet',
  Agent: 'warning',
}

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  field: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  fieldLabel: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  chip: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const radii = { control: 10, card: 14, overlay: 22, pill: 999 } as const

export const sizes = { button: 52, touchTarget: 44, header: 52, marker: 24 } as const

export const DISABLED_OPACITY = 0.45

/** The largest text scale inside bars and badges, whose size is fixed. */
export const MAX_COMPACT_FONT_SCALE = 1.2
