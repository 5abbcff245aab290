import { SAMPLE_DECISION, type SampleRelative } from '@kinpact/simulation'
import { expect } from '@playwright/test'
import { createDecidedFamily, createFamily } from '../support/family'
import { test } from '../support/fixtures'
import { commitAnswers } from './steps/answers'
import { createOption } from './steps/draft'
import { openResult, openRoundStatus } from './steps/round'
import { tapButton } from './steps/screen'

/** Returns a relative who offers money, but no days and no room. */
function createRelative(
  displayName: string,
  money: number,
  grades: SampleRelative['grades'],
): SampleRelative {
  return { displayName, capacity: { money, days: 0, room: false }, grades }
}

test('acceptance 8: an option whose room nobody offered is infeasible with the reason "room"', async ({
  server,
  openDevice,
}) => {
  const options = [createOption('Move in', { roomNeeded: true }), createOption('Day centre')]
  const { organizer } = await createDecidedFamily(server, {
    decision: { ...SAMPLE_DECISION, options },
    relatives: ['Ana', 'Ben', 'Carla'].map((name) =>
      createRelative(name, 100_00, ['Excellent', 'Fair']),
    ),
  })
  const device = await openDevice({ member: organizer })

  await openRoundStatus(device)
  const result = await openResult(device)

  const roomOption = result.getByTestId('result-option-0')
  await expect(roomOption).toContainText('Doesn’t fit')
  await expect(roomOption.getByText(/^(money|days|room)$/)).toHaveText(['room'])
  await expect(result.getByTestId('result-verdict').getByRole('heading')).toHaveText('Day centre')
})

test('acceptance 9: with equal medians, Result shows the tie-break winner and both medians', async ({
  server,
  openDevice,
}) => {
  const options = [createOption('Home aide'), createOption('Day centre')]
  // "Home aide" comes first and has the higher mean, so only the tie-break selects "Day centre".
  const { organizer } = await createDecidedFamily(server, {
    decision: { ...SAMPLE_DECISION, options },
    relatives: [
      createRelative('Ana', 100_00, ['Excellent', 'Good']),
      createRelative('Ben', 100_00, ['Good', 'Good']),
      createRelative('Carla', 100_00, ['Fair', 'Good']),
    ],
  })
  const device = await openDevice({ member: organizer })

  await openRoundStatus(device)
  const result = await openResult(device)

  const verdict = result.getByTestId('result-verdict')
  await expect(verdict.getByRole('heading')).toHaveText('Day centre')
  await expect(verdict).toContainText('after a tie-break')
  await expect(result.getByTestId('result-option-0')).toContainText('Middle grade: Good')
  await expect(result.getByTestId('result-option-1')).toContainText('Middle grade: Good')
})

test('acceptance 10: the part of a member who declares 200 never exceeds 200 a month', async ({
  server,
  openDevice,
}) => {
  // Without the cap, Ana's first month would be 100 plus 1000 of the upfront cost.
  const options = [
    createOption('Stairlift and aide', { upfront: 5000_00, monthly: 500_00 }),
    createOption('Day centre'),
  ]
  const family = await createFamily(server, {
    decision: { ...SAMPLE_DECISION, periodMonths: 12, options },
    relatives: [
      createRelative('Ana', 200_00, ['Good', 'Poor']),
      createRelative('Ben', 500_00, ['Good', 'Poor']),
      createRelative('Carla', 300_00, ['Good', 'Poor']),
    ],
  })
  const otherMembers = family.members.slice(1)
  await family.commitAnswers(otherMembers)
  const device = await openDevice({ member: family.organizer })

  await tapButton(device, 'screen-decisions', 'Give your answers')
  await commitAnswers(device, family.organizer.answers)
  family.passDeadline()
  await family.revealAnswers(otherMembers)

  const ownPart = (await openResult(device)).getByTestId('own-part')
  await expect(ownPart.getByText(/^Months? \d/)).toHaveText(['Months 1–10', 'Months 11–12'])
  await expect(ownPart.getByText(/^\$[\d,.]+$/)).toHaveText(['$200.00', '$100.00'])
})
