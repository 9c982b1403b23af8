export const MAX_FILE_MEGABYTES = 20
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024

/** Leaves each page of a PDF half a megabyte, at which small print is still legible. */
export const MAX_PAGE_COUNT = 40
