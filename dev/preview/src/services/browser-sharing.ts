import type { Sharing } from '@/shared/services'

/** Text goes to the clipboard. Files are downloaded, a PDF as the HTML that a phone would print. */
export const browserSharing: Sharing = {
  shareText: (message) => navigator.clipboard.writeText(message),
  shareJsonFile: async ({ fileName, json }) => downloadFile(fileName, json, 'application/json'),
  sharePdfFile: async ({ fileName, html }) => downloadFile(`${fileName}.html`, html, 'text/html'),
}

function downloadFile(fileName: string, content: string, mimeType: string): void {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }))
  link.download = fileName
  link.click()
  URL.revokeObjectURL(link.href)
}
