import { html } from '@/shared/lib/printable-document'

export const RECORD_DOCUMENT_STYLE = html`<style>
  .summary {
    font-size: 12pt;
    line-height: 1.5;
  }
  .note,
  .correction {
    margin: 10pt 0;
  }
  .correction {
    padding-left: 10pt;
    border-left: 2pt solid var(--primary);
  }
  ul {
    margin: 8pt 0;
    padding-left: 14pt;
  }
  .final-hash {
    margin-top: 8pt;
    padding-top: 6pt;
    border-top: 0.5pt solid;
    font-size: 9pt;
  }
  h2 {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 16pt;
    white-space: nowrap;
  }
  h2 .secondary {
    font-weight: 400;
    text-align: right;
    white-space: normal;
  }
  th,
  td {
    padding: 3pt 0;
  }
</style>`
