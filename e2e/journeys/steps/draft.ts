import type { SampleDecision } from '@kinpact/simulation'
import type { OptionInput } from '@kinpact/sync'
import { getScreen } from '../../support/device'
import { expectText, getTextField, incrementStepper, tapButton, type Device } from './screen'

const AMOUNT_FIELDS = [
  ['upfront', 'Upfront cost'],
  ['monthly', 'Monthly cost'],
  ['travelMonthly', 'Travel a month'],
  ['foodStayMonthly', 'Food and stay a month'],
  ['lostEarningsPerDay', 'Lost earnings for each of those days'],
] as const

/** Returns an option that needs nothing but `overrides`. */
export function createOption(name: string, overrides: Partial<OptionInput> = {}): OptionInput {
  return {
    name,
    upfront: 0,
    monthly: 0,
    travelMonthly: 0,
    foodStayMonthly: 0,
    presenceDays: 0,
    lostEarningsPerDay: 0,
    roomNeeded: false,
    ...overrides,
  }
}

/** From an empty Home to the Decision Editor. The currency stays the default, USD. */
export async function writeDraft(device: Device, decision: SampleDecision) {
  await tapButton(device, 'screen-decisions', 'New decision')
  const editor = getScreen(device, 'screen-decision-editor')
  await getTextField(editor, 'What are you deciding?').fill(decision.title)
  await getTextField(editor, 'Period in months').fill(String(decision.periodMonths))
  for (const option of decision.options) await addOption(device, option)
}

async function addOption(device: Device, option: OptionInput) {
  await tapButton(device, 'screen-decision-editor', 'Add option')
  const form = getScreen(device, 'screen-option-editor')
  await getTextField(form, 'Name').fill(option.name)
  for (const [field, label] of AMOUNT_FIELDS) {
    if (option[field] > 0) await getTextField(form, label).fill(formatTypedAmount(option[field]))
  }
  await incrementStepper(form, 'Days a month someone must be there', option.presenceDays)
  if (option.roomNeeded)
    await form.getByRole('switch', { name: 'Someone must provide a room' }).click()
  await tapButton(device, 'screen-option-editor', 'Save')
  await expectText(device, 'screen-decision-editor', option.name)
}

export function getOptionCards(device: Device) {
  return getScreen(device, 'screen-decision-editor').getByTestId('option-card')
}

/** Starts and ends on the Decision Editor. */
export async function changeMonthlyCost(device: Device, optionName: string, amountText: string) {
  await getOptionCards(device).filter({ hasText: optionName }).click()
  await getTextField(getScreen(device, 'screen-option-editor'), 'Monthly cost').fill(amountText)
  await tapButton(device, 'screen-option-editor', 'Save')
}

export function formatTypedAmount(minorUnits: number) {
  return (minorUnits / 100).toFixed(2)
}
