import { html } from './html'

/** Android reads the margin from `@page`. iOS needs it as expo-print's `margins` option. */
export const PAGE_MARGIN_POINTS = 48

/** Paper has no dark theme, so the colours are the light theme's. */
export const PAGE_STYLE = html`<style>
  @page {
    margin: ${PAGE_MARGIN_POINTS}pt;
  }
  :root {
    --foreground: #221d16;
    --muted-foreground: #6b6255;
    --primary: #0f766e;
    --border: #e8e0d4;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    color: var(--foreground);
    font:
      10.5pt/1.45 -apple-system,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    overflow-wrap: break-word;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    margin-bottom: 18pt;
    padding-bottom: 6pt;
    border-bottom: 1.5pt solid var(--primary);
  }
  header strong {
    color: var(--primary);
    font-size: 14pt;
  }
  main {
    margin-top: 14pt;
  }
  h1 {
    font-size: 22pt;
    line-height: 1.2;
  }
  h2 {
    margin: 18pt 0 6pt;
    font-size: 13pt;
  }
  h3 {
    font-size: 11pt;
  }
  h1,
  h2,
  h3 {
    break-after: avoid;
  }
  p {
    orphans: 3;
    widows: 3;
  }
  p + p {
    margin-top: 6pt;
  }
  pre {
    font: inherit;
    white-space: pre-wrap;
  }
  code {
    font:
      9pt Menlo,
      'Droid Sans Mono',
      monospace;
    word-break: break-all;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 5pt 0;
    border-bottom: 0.75pt solid var(--border);
    text-align: left;
    vertical-align: baseline;
  }
  tr > * + * {
    padding-left: 10pt;
  }
  thead th {
    color: var(--muted-foreground);
    font-size: 9pt;
    font-weight: 600;
  }
  tr,
  .panel,
  .unbreakable {
    break-inside: avoid;
  }
  .overline {
    color: var(--primary);
    font-size: 9pt;
    font-weight: 600;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  .secondary {
    color: var(--muted-foreground);
    font-size: 9pt;
  }
  .numeric {
    font-variant-numeric: tabular-nums;
    text-align: right;
    white-space: nowrap;
  }
  .panel {
    padding: 10pt 12pt;
    border-radius: 8pt;
    background: #f6f2ec;
  }
  .panel.accent {
    background: #d9efec;
    color: #0b544c;
  }
  .panel.warning {
    background: #fbe8d8;
    color: #9a3412;
  }
</style>`
