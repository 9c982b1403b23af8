import { parsePrice } from '@/screens/settlements/form/parsePrice'
import type { UpdateSettlementBody } from '@/types/api'

/** The fields that the create and edit forms share. */
export interface PropertyValues {
  address: string
  /** As typed. */
  price: string
  currency: string
  /** Undefined on the create form until the user chooses one. */
  holidayRegion?: string | null
}

export const toPropertyBody = ({
  address,
  price,
  currency,
  holidayRegion = null,
}: PropertyValues): Required<Omit<UpdateSettlementBody, 'settledDate'>> => ({
  address: address.trim(),
  price: parsePrice(price, currency).cents,
  currency,
  holidayRegion,
})
