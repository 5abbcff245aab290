import { i18n } from '@/shared/i18n'
import { html, type Html } from './html'
import { PAGE_STYLE } from './page-style'

interface DocumentParts {
  /** The kind of document, shown above the title. */
  overline: string
  title: string
  subtitle: string
  /** A `<style>` element with rules beyond those of `PAGE_STYLE`. */
  style?: Html
  content: Html
}

/** Returns a self-contained HTML document for `Sharing.sharePdfFile`. */
export function renderDocument({
  overline,
  title,
  subtitle,
  style,
  content,
}: DocumentParts): string {
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${PAGE_STYLE} ${style}
      </head>
      <body>
        <header>
          <strong>Kinpact</strong>
          <span class="secondary">${i18n.t('disclaimer')}</span>
        </header>
        <p class="overline">${overline}</p>
        <h1 dir="auto">${title}</h1>
        <p class="secondary">${subtitle}</p>
        <main>${content}</main>
      </body>
    </html>`.markup
}
