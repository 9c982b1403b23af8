import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'

/** Separates two phrases of a caption. Where both would not fit on a line, each takes its own. */
export const useCaptionSeparator = (): string => (useIsCompactLayout() ? '\n' : ' · ')
