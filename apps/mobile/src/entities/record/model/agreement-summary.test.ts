import { formatAmount } from '@kinpact/money'
import { buildOutcome, HOME_AIDE, MOVE_IN, SNAPSHOT } from '@test/fixtures'
import {
  AGREEMENT,
  buildAgreement,
  buildSigningRound,
  ROOM_ACCEPTANCE,
} from '@test/record-fixtures'
import { createDateFormatter } from '@/shared/lib/format-date'
import { summarizeAgreement } from './agreement-summary'

const FORMATTERS = {
  formatAmount: (minorUnits) => formatAmount(minorUnits, { locale: 'en-US', currency: 'USD' }),
  formatDate: createDateFormatter({ locale: 'en-US', timeZone: 'America/Los_Angeles' }),
}

function buildSummary(termOverrides = {}, round = buildSigningRound()) {
  return summarizeAgreement(round, buildAgreement(termOverrides), FORMATTERS)
}

function buildParagraph(termOverrides = {}, snapshotOverrides = {}) {
  const round = buildSigningRound([AGREEMENT], { snapshot: { ...SNAPSHOT, ...snapshotOverrides } })
  const { choice, requirements } = buildSummary(termOverrides, round)
  return `${choice.prefix}${choice.optionName}${choice.suffix} ${requirements}`
}

describe('summarizeAgreement', () => {
  it('states the option, its costs, the months to cover the upfront cost and the days', () => {
    expect(buildParagraph()).toBe(
      'We chose Move in with family for “Care for Mom after the fall”. ' +
        'Over 12 months it costs $4,900.00 in the first month, then $1,900.00 a month, $25,800.00 in all. ' +
        'The upfront cost takes us 3 months to cover. Someone is there 10 days a month. ' +
        'Nobody gives more than they declared.',
    )
  })

  it('omits the months to cover when the first month covers the upfront cost', () => {
    const { result } = buildOutcome({ money: 4900_00, days: 14, rooms: 1 })

    expect(buildParagraph({ result })).not.toContain('upfront')
  })

  it('names no later month for a period of 1 month', () => {
    expect(buildParagraph({}, { periodMonths: 1 })).toContain('For 1 month it costs $4,900.00.')
  })

  it('names no first month without an upfront cost', () => {
    expect(buildParagraph({}, { options: [{ ...MOVE_IN, upfront: 0 }] })).toContain(
      'Over 12 months it costs $1,900.00 a month, $22,800.00 in all.',
    )
  })

  it('says that the family settled an exact tie', () => {
    const { result } = buildOutcome(undefined, {})

    expect(buildParagraph({ result })).toContain('we settled the tie ourselves')
  })

  it('keeps interpolation syntax in a title as text', () => {
    const title = '{{option}} $t(common:back) $&'

    expect(buildParagraph({}, { title })).toContain(`We chose Move in with family for “${title}”.`)
  })

  it('says that nobody has taken the room yet', () => {
    expect(buildSummary().room).toBe('Nobody has taken the room yet')
  })

  it('names the member who accepted the room', () => {
    const round = buildSigningRound([AGREEMENT, ['Carla', ROOM_ACCEPTANCE]])

    expect(buildSummary({}, round).room).toBe('Carla provides the room')
  })

  it('omits the room for an option that needs none', () => {
    expect(buildSummary({ chosenOptionId: HOME_AIDE.id }).room).toBeUndefined()
  })

  it('shows the review date as the same day west of UTC', () => {
    expect(buildSummary({ reviewDate: '2027-07-15' }).review).toBe(
      'We look at this again on July 15, 2027',
    )
  })
})
