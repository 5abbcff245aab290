import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture'
import { Platform } from 'react-native'
import { createScreenProtection } from './screen-protection'

jest.mock('expo-screen-capture')

const EXPECTED_BLUR_CALL_COUNT = Platform.select({ ios: 1, android: 0 })

describe('screenProtection', () => {
  beforeEach(() => jest.clearAllMocks())

  it('turns on once for nested callers', () => {
    const { protectScreen } = createScreenProtection()

    protectScreen()
    protectScreen()

    expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(1)
    expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(EXPECTED_BLUR_CALL_COUNT)
  })

  it('stays on while one caller remains', () => {
    const { protectScreen } = createScreenProtection()
    const releaseProtection = protectScreen()
    protectScreen()

    releaseProtection()

    expect(allowScreenCaptureAsync).not.toHaveBeenCalled()
    expect(disableAppSwitcherProtectionAsync).not.toHaveBeenCalled()
  })

  it('turns off after the last caller', () => {
    const { protectScreen } = createScreenProtection()

    for (const releaseProtection of [protectScreen(), protectScreen()]) releaseProtection()

    expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(1)
    expect(disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(EXPECTED_BLUR_CALL_COUNT)
  })
})
