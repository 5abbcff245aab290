import { act, fireEvent, screen } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import { ServicesProvider } from '@/shared/services'
import { createTestServices } from './services'

/** Renders the whole app at `initialUrl`, and resolves to its services once it has settled. */
export async function renderApp(initialUrl: string, services = createTestServices()) {
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  })
  await flushUpdates()
  return services
}

/** Runs pending promises and fake timers. Each pass commits one render, which may start queries. */
export async function flushUpdates() {
  for (let passIndex = 0; passIndex < 6; passIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(20))
  }
}

export async function pressElement(element) {
  fireEvent.press(element)
  await flushUpdates()
}

export async function pressButton(name: string | RegExp) {
  await pressElement(screen.getByRole('button', { name }))
}

export async function fillField(label: string, text: string) {
  const input = screen.getByLabelText(label)
  fireEvent.changeText(input, text)
  fireEvent(input, 'blur')
  await flushUpdates()
}
