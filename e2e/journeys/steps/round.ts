import type { DevServer } from '@kinpact/dev-server'
import { getScreen } from '../../support/device'
import { getTextField, tapButton, type Device } from './screen'

/** The "1 day" preset is rounded up, so the offset aims at the middle of its reveal window. */
const REVEAL_WINDOW_OFFSET_MS = 36 * 60 * 60 * 1000

/** From the Decision Editor: submits Open Round with a deadline in one day. */
export async function submitOpening(device: Device, displayName: string) {
  await tapButton(device, 'screen-decision-editor', 'Open round')
  const form = getScreen(device, 'screen-open-round')
  await getTextField(form, 'Your name').fill(displayName)
  await form.getByRole('radio', { name: '1 day' }).click()
  await tapButton(device, 'screen-open-round', 'Open round')
}

/** From the Decision Editor to Round Status. Returns the join code as the Invitation shows it. */
export async function openRound(device: Device, displayName: string) {
  await submitOpening(device, displayName)
  const joinCode = await getScreen(device, 'screen-invitation').getByTestId('join-code').innerText()
  await tapButton(device, 'screen-invitation', 'Continue')
  return joinCode
}

/** Moves the server's clock past the deadline that `openRound` chose. */
export function passDeadline(server: DevServer) {
  server.clock.set(new Date(server.clock.now().getTime() + REVEAL_WINDOW_OFFSET_MS))
}

/** From an empty Home to Join. */
export async function enterJoinCode(device: Device, joinCode: string) {
  await tapButton(device, 'screen-decisions', 'Join with code')
  await getTextField(getScreen(device, 'screen-join'), 'Join code').fill(joinCode)
}

/** From Join to Declare & Grade. */
export async function joinRound(device: Device, displayName: string) {
  await getTextField(getScreen(device, 'screen-join'), 'Your name').fill(displayName)
  await tapButton(device, 'screen-join', 'Join')
}

/** From a Home with one round to its Round Status. */
export async function openRoundStatus(device: Device) {
  await getScreen(device, 'screen-decisions').getByTestId('round-card').click()
}

/** From Round Status to Result, once the round is decided. Returns the Result screen. */
export async function openResult(device: Device) {
  await tapButton(device, 'screen-round-status', 'See the result')
  return getScreen(device, 'screen-result')
}
