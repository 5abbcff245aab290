import { getStringAsync, setStringAsync } from 'expo-clipboard'
import { clipboard } from './clipboard'

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }))

describe('clipboard', () => {
  it('reads the text of the system clipboard', async () => {
    getStringAsync.mockResolvedValue('7KQ4M2XD')

    expect(await clipboard.readText()).toBe('7KQ4M2XD')
  })

  it('writes text to the system clipboard', async () => {
    await clipboard.writeText('7KQ4M2XD')

    expect(setStringAsync).toHaveBeenCalledWith('7KQ4M2XD')
  })
})
