import { getApiUrl } from './api-url'

describe('getApiUrl', () => {
  beforeEach(() => {
    delete process.env.EXPO_PUBLIC_API_URL
    globalThis.__DEV__ = true
    window.location = { hostname: '192.168.1.20' }
  })

  it('prefers EXPO_PUBLIC_API_URL, without its trailing slash', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://api.example.org/'

    expect(getApiUrl()).toBe('https://api.example.org')
  })

  it("uses port 3000 of Metro's host in a development build", () => {
    expect(getApiUrl()).toBe('http://192.168.1.20:3000')
  })

  it('throws in a release without the variable', () => {
    globalThis.__DEV__ = false

    expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL')
  })
})
