import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { SearchField } from '@/components/form/SearchField'
import { RadioRow } from '@/components/list/RadioRow'
import { SectionFallback } from '@/components/sync/SectionFallback'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import type { QueryState } from '@/hooks/queryState'
import { translate } from '@/lang/i18n'
import type { HolidayRegion, HolidayRegionList as Regions } from '@/types/api'
import type { SelectionProps } from '@/types/ui'
import { matchesSearch, toSearchText } from '@/utils/search'

interface HolidayRegionListProps extends SelectionProps<string | null> {
  query: QueryState<Regions>
}

/** Enough for the largest country with its subdivisions. */
const MAX_ROW_COUNT = 60

const getCountry = (code?: string | null): string | undefined => code?.split('-')[0]

/** Without a search, it lists the regions of the selected country and of the device's. */
const filterRegions = (
  { regions, suggestedCode }: Regions,
  search: string,
  selectedCode?: string | null,
): HolidayRegion[] => {
  const countries = [getCountry(selectedCode), getCountry(suggestedCode)]

  return regions
    .filter(({ code, name }) =>
      search.trim()
        ? matchesSearch(toSearchText(`${name} ${code}`), search)
        : countries.includes(getCountry(code)),
    )
    .slice(0, MAX_ROW_COUNT)
}

export const HolidayRegionList = ({
  query,
  value,
  onChange,
}: HolidayRegionListProps): ReactElement => {
  const [search, setSearch] = useState('')
  const regions = query.data ? filterRegions(query.data, search, value) : []
  const options = [...regions, { code: null, name: translate('workingDays.region.none') }]
  const hint = search && regions.length === 0 ? 'noMatch' : 'searchHint'

  return (
    <>
      <View style={styles.header}>
        <SearchField
          label={translate('workingDays.region.search')}
          value={search}
          onChange={setSearch}
        />
        <SectionFallback query={query}>
          <Text variant="caption" tone="neutral">
            {translate(`workingDays.region.${hint}`)}
          </Text>
        </SectionFallback>
      </View>
      {options.map(({ code, name }) => (
        <RadioRow
          key={String(code)}
          title={name}
          isSelected={code === value}
          onPress={() => onChange(code)}
        />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
