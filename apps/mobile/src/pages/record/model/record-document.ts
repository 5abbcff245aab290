import type { AgreementMember } from '@kinpact/api'
import type { RoundDetails, RoundRecord } from '@kinpact/sync'
import {
  getRecordStatus,
  getRecordStatusTitle,
  listCorrections,
  summarizeAgreement,
  type Correction,
  type RecordStatus,
  type SummaryFormatters,
} from '@/entities/record'
import { i18n } from '@/shared/i18n'
import type { DateFormatter } from '@/shared/lib/format-date'
import { html, renderDocument, type Html } from '@/shared/lib/printable-document'
import { formatHash } from './format-hash'
import { describeFlag } from './record-items'

const t = i18n.getFixedT(null, 'record')

const STATUS_CLASS_NAMES: Record<RecordStatus, string> = {
  sealed: 'panel accent',
  signing: 'panel',
  replaced: 'panel warning',
  mismatch: 'panel warning',
  flagged: 'panel warning',
}

const STYLE = html`<style>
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
  footer {
    margin-top: 18pt;
    padding-top: 6pt;
    border-top: 0.75pt solid var(--border);
  }
</style>`

/** Returns the HTML of the record's PDF. `round` holds no member's capacity, so neither does this. */
export function renderRecordDocument(
  round: RoundDetails,
  exportedAt: number,
  formatters: SummaryFormatters,
): string {
  const { formatDate } = formatters
  const sections = [
    renderStatus(round),
    renderSummary(round, formatters),
    renderCorrections(listCorrections(round), formatDate),
    renderSignatures(round.record, formatDate),
    renderFinalHash(round.record),
  ]
  return renderDocument({
    overline: t('document.overline'),
    title: round.snapshot.title,
    subtitle: t('document.subtitle', { date: formatDate(exportedAt, 'date') }),
    style: STYLE,
    content: html`${sections}`,
  })
}

function renderStatus(round: RoundDetails): Html {
  const status = getRecordStatus(round)
  const flagLines = round.record.flags.map((flag) =>
    t('document.flag', { seq: flag.seq, cause: describeFlag(flag, round.record) }),
  )
  return html`<div class="${STATUS_CLASS_NAMES[status]}">
    <h3>${getRecordStatusTitle(round)}</h3>
    ${[t(`document.status.${status}`), ...flagLines].map((line) => html`<p>${line}</p>`)}
  </div>`
}

function renderSummary(round: RoundDetails, formatters: SummaryFormatters): Html | undefined {
  const { agreement, entries } = round.record
  const summary = agreement && summarizeAgreement(round, agreement, formatters)
  if (!summary || !entries[0]) return undefined

  const { paragraph, note, room, review } = summary
  const date = formatters.formatDate(entries[0].entry.createdAt, 'date')
  return html`<h2>${t('document.agreement')}</h2>
    <p class="summary">
      ${paragraph.prefix}<strong><bdi>${paragraph.optionName}</bdi></strong
      >${paragraph.suffix}
    </p>
    <ul>
      ${[room, review].map((line) => line && html`<li>${line}</li>`)}
    </ul>
    ${
      note &&
      html`<div class="panel note">
        <p class="secondary">${t('summary.note')}</p>
        <pre dir="auto">${note}</pre>
      </div>`
    }
    <p class="secondary">${t('document.author', { date, name: entries[0].signerName })}</p>`
}

function renderCorrections(corrections: Correction[], formatDate: DateFormatter): Html | undefined {
  if (corrections.length === 0) return undefined
  const blocks = corrections.map(
    ({ seq, authorName, createdAt, targetLabel, text }) =>
      html`<div class="correction unbreakable">
        <strong><bdi>${authorName}</bdi></strong>
        <span class="secondary"
          >· ${formatDate(createdAt, 'timestamp')} · ${t('document.entryNumber', { seq })}</span
        >
        <pre dir="auto">${text}</pre>
        <p class="secondary">${targetLabel}</p>
      </div>`,
  )
  return html`<h2>${t('corrections.heading')}</h2>
    <p class="secondary" style="break-after: avoid">${t('document.correctionsHint')}</p>
    ${blocks}`
}

function renderSignatures(record: RoundRecord, formatDate: DateFormatter): Html {
  const signatures = record.entries.filter(({ entry }) => entry.body.kind === 'signature')
  const hasNotSigned = ({ publicKey }: AgreementMember): boolean =>
    !signatures.some(({ entry }) => entry.signerKey === publicKey)

  return html`<h2>${t('document.signatures')}</h2>
    <table>
      <thead>
        <tr>
          <th>${t('document.name')}</th>
          <th class="numeric">${t('document.signedAt')}</th>
          <th class="numeric">${t('document.entry')}</th>
        </tr>
      </thead>
      <tbody>
        ${signatures.map(({ entry, signerName }) => renderSignerRow(signerName, formatDate(entry.createdAt, 'timestamp'), entry.seq))}
        ${record.agreement?.members.filter(hasNotSigned).map(({ displayName }) => renderSignerRow(displayName, t('document.notSigned')))}
      </tbody>
    </table>`
}

function renderSignerRow(displayName: string, statusText: string, seq?: number): Html {
  return html`<tr>
    <th><bdi>${displayName}</bdi></th>
    <td class="numeric">${statusText}</td>
    <td class="numeric">${seq}</td>
  </tr>`
}

function renderFinalHash({ entries }: RoundRecord): Html {
  const finalHash = entries[entries.length - 1]?.hash ?? ''
  return html`<section class="unbreakable">
    <h2>${t('document.finalHash')}</h2>
    <p class="panel"><code>${formatHash(finalHash)}</code></p>
    <p class="secondary">${t('document.finalHashHint', { seq: entries.length })}</p>
    <footer class="secondary">${t('document.privacy')}</footer>
  </section>`
}
