import { act } from '@testing-library/react-native'
import { AppState, type AppStateStatus } from 'react-native'
import { ROUND_ID } from './fixtures'
import { flushUpdates } from './render-app'

export async function emitAppStateChange(state: AppStateStatus) {
  AppState.currentState = state
  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state)
  })
  await flushUpdates()
}

/** `subscribeSpy` must have spied on `client.subscribe` since before the first render. */
export async function emitRoundChange(subscribeSpy: jest.SpyInstance) {
  await act(async () => {
    for (const [listener] of subscribeSpy.mock.calls)
      listener({ type: 'decision_changed', id: ROUND_ID })
  })
  await flushUpdates()
}
