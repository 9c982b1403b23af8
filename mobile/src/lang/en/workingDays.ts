export const workingDays = {
  next: 'Next working day',
  flags: {
    weekend: 'Falls on a weekend',
    holiday: 'Holiday: %{name}',
    afterSettlement: 'After the settlement date',
  },
  banksClosed: 'Banks usually release funds on working days only.',
  region: {
    label: 'Public holidays',
    help: 'Keyday adds a reminder before weekends and these holidays.',
    none: 'None, weekends only',
    search: 'Search by country or region',
    searchHint: 'Choose where the property is.',
    noMatch: 'No country or region matches. Check the spelling, or choose weekends only.',
    attribution: 'Holidays from date-holidays and Wikipedia, under CC BY-SA 4.0',
  },
}
