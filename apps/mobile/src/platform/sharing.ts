import { Directory, File, Paths } from 'expo-file-system'
import { getLocales } from 'expo-localization'
import { printToFileAsync, type FilePrintOptions } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import { PAGE_MARGIN_POINTS } from '@/shared/lib/printable-document'
import type { Sharing } from '@/shared/services'

/** Sizes in points. */
const A4_SIZE = { width: 595, height: 842 }
const LETTER_SIZE = { width: 612, height: 792 }
const LETTER_REGIONS = new Set(['CA', 'CL', 'CO', 'MX', 'PH', 'PR', 'US', 'VE'])

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message })
  },

  async shareJsonFile({ fileName, json }) {
    const file = new File(resetExportDirectory(), fileName)
    file.create()
    file.write(json)
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' })
  },

  async sharePdfFile({ fileName, html }) {
    const printedPdf = await printToFileAsync({ html, ...getPageLayout() })
    const file = new File(resetExportDirectory(), fileName)
    await new File(printedPdf.uri).move(file)
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
  },
}

/** An export is deleted only before the next, because its recipient may read it at any later time. */
function resetExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports')
  if (directory.exists) directory.delete()
  directory.create()
  return directory
}

function getPageLayout(): FilePrintOptions {
  const size = LETTER_REGIONS.has(getLocales()[0].regionCode ?? '') ? LETTER_SIZE : A4_SIZE
  const margin = PAGE_MARGIN_POINTS
  return { ...size, margins: { top: margin, right: margin, bottom: margin, left: margin } }
}
