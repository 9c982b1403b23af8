import { splitAddress } from '@/utils/address'

it.each([
  ['14 Harbour View, Howth, Dublin 13', '14 Harbour View', 'Howth, Dublin 13'],
  ['8 Mill Lane,\r\nNaas\nCo. Kildare\n', '8 Mill Lane', 'Naas, Co. Kildare'],
  ['Flat 3, 22 Orchard Road, Galway', 'Flat 3, 22 Orchard Road', 'Galway'],
  ['12b, rue de Rivoli, Paris', '12b, rue de Rivoli', 'Paris'],
  ['Apt B, 12 Main Street, Naas', 'Apt B, 12 Main Street', 'Naas'],
  ['Flat 2/1, 40 Byres Road, Glasgow', 'Flat 2/1, 40 Byres Road', 'Glasgow'],
  ['1F2, 10 Leith Walk, Edinburgh', '1F2, 10 Leith Walk', 'Edinburgh'],
  ['Unit No. 4, Block C, Mill Yard, Cork', 'Unit No. 4, Block C, Mill Yard', 'Cork'],
  ['Top Floor Flat, 9 Hill Road, Bath', 'Top Floor Flat, 9 Hill Road', 'Bath'],
  ['Flat 3 22 Orchard Road, Galway', 'Flat 3 22 Orchard Road', 'Galway'],
  ['Flat 3', 'Flat 3', ''],
  ['Rose Cottage', 'Rose Cottage', ''],
])('splits %j', (address, firstLine, locality) => {
  expect(splitAddress(address)).toEqual({ firstLine, locality })
})
