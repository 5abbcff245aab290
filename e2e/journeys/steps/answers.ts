import type { SampleAnswers } from '@kinpact/simulation'
import { getScreen } from '../../support/device'
import { formatTypedAmount } from './draft'
import { expectText, getTextField, incrementStepper, tapButton, type Device } from './screen'

/** Fills Declare & Grade. `grades` must hold one grade per option. */
export async function fillAnswers(device: Device, { capacity, grades }: SampleAnswers) {
  const form = getScreen(device, 'screen-declare')
  await getTextField(form, 'Money a month').fill(formatTypedAmount(capacity.money))
  await incrementStepper(form, 'Days a month in person', capacity.days)
  if (capacity.room) await form.getByRole('switch', { name: 'I can offer a room' }).click()
  for (const [position, grade] of grades.entries()) {
    await form.getByTestId(`grade-${position}-${grade}`).click()
  }
}

/** From a filled Declare & Grade, through the confirmation, to Round Status. */
export async function submitAnswers(device: Device) {
  await tapButton(device, 'screen-declare', 'Commit')
  await tapButton(device, 'confirm-sheet', 'Commit answers')
}

/** From Declare & Grade to Round Status. Resolves once the server has stored the commitment. */
export async function commitAnswers(device: Device, answers: SampleAnswers) {
  await fillAnswers(device, answers)
  await submitAnswers(device)
  await expectText(device, 'screen-round-status', 'Your answers are in')
}

/** Starts and ends on Round Status. */
export async function answerRound(device: Device, answers: SampleAnswers) {
  await tapButton(device, 'screen-round-status', 'Give your answers')
  await commitAnswers(device, answers)
}
