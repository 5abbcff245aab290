import { expect } from '@playwright/test'
import { createDecidedFamily } from '../support/family'
import { test } from '../support/fixtures'
import { queryDatabase } from './inspection/database'
import { openRecord } from './steps/record'
import { openRoundStatus } from './steps/round'
import { expectText, tapButton } from './steps/screen'

const ORIGINAL_NOTE = 'Ben handles the move.'
const ALTERED_NOTE = 'Ben pays for everything.'

test('acceptance 11: the other devices reject and flag an altered record entry', async ({
  databaseUrl,
  server,
  openDevice,
}) => {
  const { organizer, members, round } = await createDecidedFamily(server)
  await organizer.startSigning(round.id, { note: ORIGINAL_NOTE })
  const benDevice = await openDevice({ member: members[1] })
  const benRecord = await openRecord(benDevice)
  await expect(benRecord.getByTestId('record-entry-1')).toHaveAccessibleName(/Verified$/)

  await alterAgreementNote(databaseUrl)

  await test.step('a device that has not fetched the entry rejects it', async () => {
    const carlaDevice = await openDevice({ member: members[2] })
    await openRoundStatus(carlaDevice)
    await expectText(carlaDevice, 'screen-round-status', 'This record is flagged')
    await tapButton(carlaDevice, 'screen-round-status', 'See the record')

    await expectText(carlaDevice, 'screen-record', 'Entry 1 was not accepted')
    await expect(carlaDevice.getByTestId('record-flag')).toContainText(
      'does not match its signature',
    )
    expect(JSON.stringify(await carlaDevice.context().storageState())).not.toContain(ALTERED_NOTE)
  })

  await test.step('a device that holds the entry keeps its copy', async () => {
    await benDevice.reload()

    await expectText(benDevice, 'screen-record', 'This record is flagged')
    await expect(benRecord.getByTestId('record-flag')).toContainText('The online copy was changed')
    await benRecord.getByTestId('record-entry-1').click()
    await expect(benRecord).toContainText(ORIGINAL_NOTE)
    await expect(benRecord).not.toContainText(ALTERED_NOTE)
  })
})

async function alterAgreementNote(databaseUrl: string) {
  const alteredRows = await queryDatabase(
    databaseUrl,
    `UPDATE documents SET content = replace(content::text, $1, $2)::json
     WHERE content -> 'body' ->> 'note' = $1 RETURNING type`,
    [ORIGINAL_NOTE, ALTERED_NOTE],
  )
  expect(alteredRows).toEqual([{ type: 'record_entry' }])
}
