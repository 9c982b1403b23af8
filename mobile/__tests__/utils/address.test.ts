import { splitAddress } from '@/utils/address'

it.each([
  ['14 Harbour View, Howth, Dublin 13', '14 Harbour View', 'Howth, Dublin 13'],
  ['8 Mill Lane,\r\nNaas\nCo. Kildare\n', '8 Mill Lane', 'Naas, Co. Kildare'],
  ['Flat 3, 22 Orchard Road, Galway', 'Flat 3, 22 Orchard Road', 'Galway'],
  ['12b, rue de Rivoli, Paris', '12b, rue de Rivoli', 'Paris'],
  ['Rose Cottage', 'Rose Cottage', ''],
])('splits %j', (address, firstLine, locality) => {
  expect(splitAddress(address)).toEqual({ firstLine, locality })
})
