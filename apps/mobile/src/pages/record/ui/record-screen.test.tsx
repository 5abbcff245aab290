import { buildDecidedRound, ROUND_ID, SNAPSHOT } from '@test/fixtures'
import {
  AGREEMENT,
  buildAgreement,
  buildSealedRound,
  buildSigningRound,
  CORRECTION,
  ROOM_ACCEPTANCE,
  SIGNATURE,
} from '@test/record-fixtures'
import { pressButton } from '@test/render-app'
import { renderRecordRoute } from '@test/render-record-route'
import { screen } from '@testing-library/react-native'

const renderRecord = (round) => renderRecordRoute('record', round)
const buildFlaggedRound = (seq, cause) =>
  buildSealedRound([], { canAddCorrection: false, record: { flags: [{ seq, cause }] } })

describe('Record Viewer', () => {
  it.each([
    ['no entries', buildDecidedRound(), 'Nothing recorded yet'],
    ['partly signed', buildSigningRound([AGREEMENT, ['Ben', SIGNATURE]]), '1 of 3 signed'],
    ['sealed', buildSealedRound(), 'Sealed · signed by all 3'],
    ['room not taken', buildSealedRound(), 'Nobody has taken the room yet'],
    ['corrected', buildSealedRound([['Carla', CORRECTION]]), CORRECTION.text],
    ['queued', buildSealedRound([], { record: { queuedBodies: [CORRECTION] } }), 'Not yet sent'],
    ['flagged', buildFlaggedRound(2, 'differs_from_copy'), 'This record is flagged'],
    [
      'replaced',
      buildSigningRound([AGREEMENT], { successor: { joinCode: '7KQ4M2XE' } }),
      'Replaced by a new round',
    ],
  ])('shows the state "%s"', async (_, round, expectedText) => {
    await renderRecord(round)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('audits the record when it opens', async () => {
    const { client } = await renderRecord(buildSealedRound())

    expect(client.auditRecord).toHaveBeenCalledWith(ROUND_ID)
  })

  it('marks every entry but the flagged one as verified', async () => {
    await renderRecord(buildFlaggedRound(2, 'differs_from_copy'))

    expect(screen.getAllByRole('button', { name: /Verified$/ })).toHaveLength(3)
    expect(screen.getByRole('button', { name: /^Ben signed.*Flagged$/ })).toBeOnTheScreen()
  })

  it.each([
    [2, 'differs_from_copy', /The online copy was changed/],
    [2, 'missing_on_server', /missing from the online copy/],
    [2, 'broken_chain', /The copy on this phone was changed/],
    [5, 'broken_chain', /does not follow from the entry before/],
    [5, 'invalid_signature', /does not match its signature/],
    [5, 'signer_not_allowed', /someone who may not add it/],
  ])('explains the flag of entry %i with the cause %s', async (seq, cause, expectedText) => {
    await renderRecord(buildFlaggedRound(seq, cause))

    expect(screen.getByTestId('record-flag')).toHaveTextContent(expectedText)
  })

  it('marks the entry that a correction refers to', async () => {
    await renderRecord(buildSealedRound([['Carla', { ...CORRECTION, correctsSeq: 2 }]]))

    expect(screen.getByRole('button', { name: /Has a correction below/ })).toHaveTextContent(
      /Ben signed/,
    )
  })

  it('expands an entry to its content and hashes', async () => {
    await renderRecord(buildSealedRound())

    await pressButton(/^Agreed: Move in with family/)

    expect(screen.getByTestId('agreement-summary')).toHaveTextContent(/\$25,800\.00 in all/)
    expect(screen.getByText(/^(00000001 ?){8}$/)).toBeOnTheScreen()
    expect(screen.getByText(/^(00000000 ?){8}$/)).toBeOnTheScreen()
  })

  it('mounts only the visible part of 500 entries', async () => {
    await renderRecord(buildSealedRound(Array(496).fill(['Carla', CORRECTION])))

    expect(screen.getAllByTestId(/^record-entry-/).length).toBeLessThan(30)
  })

  it('leads a member who has not signed to Sign', async () => {
    await renderRecord(buildSigningRound())

    await pressButton('Review and sign')

    expect(screen).toHavePathname(`/round/${ROUND_ID}/sign`)
  })

  it('suggests saving a copy once sealed', async () => {
    await renderRecord(buildSealedRound())

    expect(screen.getByText(/Save a copy/)).toBeOnTheScreen()
  })
})

describe('local deletion', () => {
  it('deletes a sealed record after a warning, and returns to Home', async () => {
    const { client } = await renderRecord(buildSealedRound())

    await pressButton('Delete from this phone')
    expect(screen.getByText('The agreement still stands')).toBeOnTheScreen()

    await pressButton('Delete')
    expect(client.deleteRound).toHaveBeenCalledWith(ROUND_ID)
    expect(screen).toHavePathname('/')
  })

  it('is not offered while the round needs this member', async () => {
    await renderRecord(buildSigningRound())

    expect(screen.queryByTestId('delete-round')).toBeNull()
  })
})

describe('export', () => {
  async function exportPdf(round) {
    const { sharing } = await renderRecord(round)
    await pressButton('Export')
    await pressButton(/^PDF/)
    return sharing.sharePdfFile.mock.calls[0][0]
  }

  it("shares the client's export as a JSON file", async () => {
    const recordExport = { version: 1, round: { id: ROUND_ID }, entries: [] }
    const { client, sharing } = await renderRecord(buildSealedRound())
    jest.spyOn(client, 'exportRecord').mockResolvedValue(recordExport)

    await pressButton('Export')
    await pressButton(/^JSON/)

    const [{ fileName, json }] = sharing.shareJsonFile.mock.calls[0]
    expect(fileName).toBe('Kinpact-record-Care-for-Mom-after-the-fall.json')
    expect(JSON.parse(json)).toEqual(recordExport)
  })

  it('shows a failed export', async () => {
    const { sharing } = await renderRecord(buildSealedRound())
    sharing.sharePdfFile.mockRejectedValue(new Error('printToFileAsync failed'))

    await pressButton('Export')
    await pressButton(/^PDF/)

    expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen()
  })

  it.each([
    ['summary', '$25,800.00 in all'],
    ['note', 'We call every Sunday.'],
    ['review date', 'July 15, 2027'],
    ['room', 'Carla provides the room'],
    ['correction', CORRECTION.text],
    ['signature', /Ben<\/bdi><\/th>\s*<td[^>]*>Jan 16, 2027/],
    ['missing signature', /Ana<\/bdi><\/th>\s*<td[^>]*>Not signed/],
    ['final hash', /(00000004 ?){8}/],
  ])('puts the %s in the PDF', async (_, expectedText) => {
    const agreement = buildAgreement({ note: 'We call every Sunday.', reviewDate: '2027-07-15' })

    const { html } = await exportPdf(
      buildSigningRound([
        ['Ben', agreement],
        ['Ben', SIGNATURE],
        ['Carla', ROOM_ACCEPTANCE],
        ['Carla', CORRECTION],
      ]),
    )

    expect(html).toMatch(expectedText)
  })

  it.each([
    ['not sealed', buildSigningRound(), 'This record is not sealed'],
    ['sealed', buildSealedRound(), 'Sealed · signed by all 3'],
    ['flagged', buildFlaggedRound(2, 'differs_from_copy'), 'Entry 2: The online copy was changed'],
  ])('says in the PDF that the record is %s', async (_, round, expectedText) => {
    expect((await exportPdf(round)).html).toContain(expectedText)
  })

  it("puts no amount in the PDF but the option's costs", async () => {
    const { html } = await exportPdf(buildSealedRound())

    expect(html.match(/\$[\d,]+\.\d\d/g)).toEqual(['$4,900.00', '$1,900.00', '$25,800.00'])
  })

  it('keeps markup in a title and a correction as text in the PDF', async () => {
    const title = '<b>Mom & "Dad"</b> / 2027'

    const { html } = await exportPdf(
      buildSealedRound([['Carla', { ...CORRECTION, text: title }]], {
        snapshot: { ...SNAPSHOT, title },
      }),
    )

    expect(html).toContain('&lt;b&gt;Mom &amp; &quot;Dad&quot;&lt;/b&gt; / 2027')
    expect(html).not.toContain('<b>')
  })
})
