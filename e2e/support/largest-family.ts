import { getSampleRelative, type SampleDecision, type SampleRelative } from '@kinpact/simulation'

const LARGEST_AMOUNT = 999_999_999_999

const OPTION_NAMES = [
  'A live-in carer on weekdays, with the three of us taking turns on every weekend.',
  'दादी के घर पर देखभाल',
  'Move to the lake house 🏡',
  'Seniorenwohngemeinschaftsbetreuungsplatz',
  'Day centre',
  'Stay',
]

const DISPLAY_NAMES = [
  'Maximiliana Wolfeschlegelsteinhausen-Lee',
  'प्रिया शर्मा',
  '🌻 Aunt Sunny',
  'अर्जुन',
]

/** A decision at every limit: an 80-character title, 6 options, 60 months and the largest amounts. */
export const LARGEST_DECISION: SampleDecision = {
  title: 'Where Grandma Wilhelmina will live once she leaves the clinic after this winter?',
  periodMonths: 60,
  currency: 'USD',
  options: OPTION_NAMES.map((name, index) => ({
    name,
    upfront: LARGEST_AMOUNT,
    monthly: LARGEST_AMOUNT,
    travelMonthly: LARGEST_AMOUNT,
    foodStayMonthly: LARGEST_AMOUNT,
    presenceDays: 31 - index * 6,
    lostEarningsPerDay: LARGEST_AMOUNT,
    roomNeeded: true,
  })),
}

const LARGEST_RELATIVE_LIST = Array.from({ length: 30 }, (_, index): SampleRelative => {
  const relative = getSampleRelative(index)
  return {
    ...relative,
    displayName: DISPLAY_NAMES[index] ?? relative.displayName,
    capacity: { money: LARGEST_AMOUNT, days: 31, room: true },
  }
})

/** The options of `createFamily` for 30 members who each declare the largest capacity. */
export const LARGEST_FAMILY = { decision: LARGEST_DECISION, relatives: LARGEST_RELATIVE_LIST }
