import { addHours } from 'date-fns'

/** The server's time at the start of each test: a Friday. */
export const START_TIME = new Date('2027-01-08T09:00:00Z')

let currentTime = START_TIME.getTime()

/** Each reading is 1 ms after the last, so that records have distinct times. */
export const readClock = () => new Date(currentTime++)

export const setClock = (time: Date) => {
  currentTime = time.getTime()
}

export const getTimeInHours = (hourCount: number) => addHours(START_TIME, hourCount)

beforeEach(() => setClock(START_TIME))
