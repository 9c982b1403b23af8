import { formatDayTitle } from '@/utils/dateFormat'
import { toDateOnly, type DateInput } from '@/utils/dates'

interface DaySection<Item> {
  /** The day, as `YYYY-MM-DD`. */
  key: string
  title: string
  data: Item[]
}

/** Groups `items` by calendar day in the device's time zone, preserving their order. */
export const groupByDay = <Item>(
  items: readonly Item[],
  getDate: (item: Item) => DateInput,
  now: Date,
): DaySection<Item>[] => {
  const sections = new Map<string, DaySection<Item>>()
  for (const item of items) {
    const key = toDateOnly(getDate(item))
    const section = sections.get(key) ?? { key, title: formatDayTitle(key, now), data: [] }
    section.data.push(item)
    sections.set(key, section)
  }

  return [...sections.values()]
}
