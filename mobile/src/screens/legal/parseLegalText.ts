export interface LegalParagraph {
  isListItem: boolean
  /** The emphasized start of the paragraph. */
  term?: string
  text: string
}

export interface LegalSection {
  heading: string
  paragraphs: LegalParagraph[]
}

const PARAGRAPH_PATTERN = /^(- )?(?:\*\*(.+?)\*\* )?(.*)$/

const parseParagraph = (line: string): LegalParagraph => {
  const [, listMarker, term, text = ''] = line.match(PARAGRAPH_PATTERN) ?? []

  return { isListItem: Boolean(listMarker), term, text }
}

/**
 * Parses the Markdown subset of the legal texts: `# ` starts a section, and every other line is a
 * paragraph that may start with `- `, then with a `**term**`.
 */
export const parseLegalText = (source: string): LegalSection[] =>
  source
    .split(/^# /m)
    .slice(1)
    .map((sectionSource) => {
      const [heading = '', ...lines] = sectionSource.split('\n').filter(Boolean)
      return { heading, paragraphs: lines.map(parseParagraph) }
    })
