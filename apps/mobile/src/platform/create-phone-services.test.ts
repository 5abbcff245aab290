import { createPhoneServices } from './create-phone-services'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/datetimepicker', () => ({}))
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(0xaa) }))
jest.mock('expo-notifications', () => ({}))
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'))

const DRAFT_FIELDS = { title: 'Care for Mom', periodMonths: 12, currency: 'USD' }

describe('createPhoneServices', () => {
  beforeAll(() => {
    process.env.EXPO_PUBLIC_API_URL = 'https://api.test'
  })

  it("takes the client's random bytes from getRandomValues", async () => {
    const draft = await createPhoneServices().client.createDraft(DRAFT_FIELDS)

    expect(draft.id).toBe('aaaaaaaa-aaaa-4aaa-aaaa-aaaaaaaaaaaa')
  })

  it('keeps a draft in AsyncStorage for the next launch', async () => {
    const draft = await createPhoneServices().client.createDraft(DRAFT_FIELDS)

    expect(await createPhoneServices().client.getDraft(draft.id)).toEqual(draft)
  })
})
