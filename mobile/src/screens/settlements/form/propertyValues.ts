import { parsePrice } from '@/screens/settlements/form/parsePrice'
import type { UpdateSettlementBody } from '@/types/api'

/** The fields that the create and edit forms share. */
export interface PropertyValues {
  address: string
  /** As typed. */
  price: string
  currency: string
}

export const toPropertyBody = ({
  address,
  price,
  currency,
}: PropertyValues): Required<Omit<UpdateSettlementBody, 'holidayRegion'>> => ({
  address: address.trim(),
  price: parsePrice(price, currency).cents,
  currency,
})
