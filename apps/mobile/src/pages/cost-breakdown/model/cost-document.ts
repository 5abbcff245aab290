import type { Snapshot } from '@kinpact/api'
import { i18n } from '@/shared/i18n'
import { createFileName, html, renderDocument, type Html } from '@/shared/lib/printable-document'
import { COST_DOCUMENT_STYLE } from './cost-document-style'
import { COST_COLUMNS, listChartComponents, type OptionFigures } from './cost-figures'

/** `date` is the formatted day of the export, since a draft's figures can still change. */
export function createCostDocument(
  snapshot: Snapshot,
  optionFigures: OptionFigures[],
  date: string,
): { fileName: string; html: string } {
  const { title, periodMonths, currency } = snapshot
  const period = i18n.t('costs:period', { count: periodMonths })
  return {
    fileName: createFileName({
      prefix: i18n.t('costs:document.fileNamePrefix'),
      title,
      extension: 'pdf',
    }),
    html: renderDocument({
      overline: i18n.t('costs:document.overline'),
      title: title.trim() || i18n.t('common:untitledDecision'),
      subtitle: i18n.t('costs:document.subtitle', { period, currency, date }),
      style: COST_DOCUMENT_STYLE,
      content: html`${renderChart(optionFigures)}
        <h2>${i18n.t('costs:document.summary')}</h2>
        ${renderTable(optionFigures)}
        <h2>${i18n.t('costs:document.details', { count: periodMonths })}</h2>
        ${optionFigures.map(renderOptionDetails)}`,
    }),
  }
}

function renderChart(optionFigures: OptionFigures[]): Html {
  const legendItems = listChartComponents(optionFigures).map(
    (component) =>
      html`<span
        ><i class="swatch ${component}"></i>${i18n.t(`costs:components.${component}`)}</span
      >`,
  )
  return html`<section class="panel">
    ${optionFigures.map(renderBar)}
    <div class="legend secondary">${legendItems}</div>
  </section>`
}

function renderBar({ option, costs, lines }: OptionFigures): Html {
  const segments = lines.map(
    ({ component, barFraction }) =>
      html`<i class="${component}" style="width: ${barFraction * 100}%"></i>`,
  )
  return html`<div class="bar-label">
      <strong dir="auto">${option.name}</strong>
      <span class="numeric">${costs.totalCost.value}</span>
    </div>
    <div class="bar">${segments}</div>`
}

function renderTable(optionFigures: OptionFigures[]): Html {
  const headers = COST_COLUMNS.map(
    (column) => html`<th class="numeric">${i18n.t(`costs:columns.${column}`)}</th>`,
  )
  const rows = optionFigures.map(
    ({ option, costs }) =>
      html`<tr>
        <th dir="auto">${option.name}</th>
        ${COST_COLUMNS.map((column) => html`<td class="numeric">${costs[column].value}</td>`)}
      </tr>`,
  )
  return html`<table class="summary">
    <thead>
      <tr>
        <th>${i18n.t('costs:document.option')}</th>
        ${headers}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`
}

function renderOptionDetails({ option, costs, lines, requirements }: OptionFigures): Html {
  const requirementItems = requirements.map(
    ({ label, value }) => html`<span>${i18n.t('costs:labelledFigure', { label, value })}</span>`,
  )
  const rows = lines.map(
    ({ component, label, rate, value }) =>
      html`<tr>
        <td><i class="swatch ${component}"></i>${label}</td>
        <td class="secondary">${rate}</td>
        <td class="numeric">${value}</td>
      </tr>`,
  )
  return html`<section class="details unbreakable">
    <h3 dir="auto">${option.name}</h3>
    <div class="legend secondary">${requirementItems}</div>
    <table>
      ${rows}
      <tr>
        <th colspan="2">${costs.totalCost.label}</th>
        <th class="numeric">${costs.totalCost.value}</th>
      </tr>
    </table>
  </section>`
}
