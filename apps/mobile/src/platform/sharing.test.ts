import { Directory, File, Paths } from 'expo-file-system'
import { getLocales } from 'expo-localization'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import { sharing } from './sharing'

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ regionCode: null }]) }))
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

async function readSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall
  return { uri: decodeURI(uri), mimeType, content: await new File(uri).text() }
}

function listFileNames(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : entry.name))
}

describe('sharing', () => {
  beforeEach(() => {
    printToFileAsync.mockImplementation(async ({ html }) => {
      const file = new File(Paths.cache, 'printed.pdf')
      file.write(`PDF of ${html}`)
      return { uri: file.uri }
    })
  })

  it('shares text', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })

    await sharing.shareText('Join us')

    expect(Share.share).toHaveBeenCalledWith({ message: 'Join us' })
  })

  it('shares JSON from the cache directory under the given name', async () => {
    await sharing.shareJsonFile({ fileName: 'record-माँ.json', json: '{"title":"माँ"}' })

    expect(await readSharedFile()).toEqual({
      uri: `${Paths.cache.uri}exports/record-माँ.json`,
      mimeType: 'application/json',
      content: '{"title":"माँ"}',
    })
  })

  it('shares the printed PDF under the given name', async () => {
    await sharing.sharePdfFile({ fileName: 'costs.pdf', html: '<p>Costs</p>' })

    expect(await readSharedFile()).toEqual({
      uri: `${Paths.cache.uri}exports/costs.pdf`,
      mimeType: 'application/pdf',
      content: 'PDF of <p>Costs</p>',
    })
  })

  it('keeps only the latest export', async () => {
    await sharing.sharePdfFile({ fileName: 'first.pdf', html: '' })
    await sharing.shareJsonFile({ fileName: 'second.json', json: '{}' })
    await sharing.shareJsonFile({ fileName: 'second.json', json: '{}' })

    expect(listFileNames(Paths.cache)).toEqual(['second.json'])
  })

  it.each([
    ['US', { width: 612, height: 792 }],
    ['IN', { width: 595, height: 842 }],
  ])('prints on the paper size of region %s', async (regionCode, expectedSize) => {
    getLocales.mockReturnValueOnce([{ regionCode }])

    await sharing.sharePdfFile({ fileName: 'costs.pdf', html: '' })

    expect(printToFileAsync.mock.lastCall[0]).toMatchObject(expectedSize)
  })
})
