import { html } from '@/shared/lib/printable-document'

/** Each cost component has a class of its name, with its chart colour from the light theme. */
export const COST_DOCUMENT_STYLE = html`<style>
  .monthly {
    background: #0f766e;
  }
  .travel {
    background: #6366f1;
  }
  .foodStay {
    background: #c96a05;
  }
  .lostEarnings {
    background: #be5a84;
  }
  .upfront {
    background: #57534e;
  }
  .bar-label {
    display: flex;
    justify-content: space-between;
    gap: 12pt;
  }
  .bar-label strong,
  .summary tbody th {
    overflow-wrap: anywhere;
  }
  .bar {
    display: flex;
    height: 13pt;
    margin: 2pt 0 8pt;
  }
  .bar i:not(:last-child) {
    box-shadow: inset -1pt 0 #f6f2ec;
  }
  .legend {
    display: flex;
    flex-wrap: wrap;
    column-gap: 14pt;
  }
  .swatch {
    display: inline-block;
    width: 7pt;
    height: 7pt;
    margin-right: 5pt;
    border-radius: 2pt;
  }
  .summary td:last-child {
    font-weight: 700;
  }
  .details {
    margin-bottom: 14pt;
  }
  .details td {
    vertical-align: baseline;
  }
  .details td:first-child {
    width: 26%;
  }
  .details td:last-child {
    width: 30%;
  }
</style>`
