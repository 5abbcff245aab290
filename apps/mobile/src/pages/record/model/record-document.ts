import type { RoundDetails } from '@kinpact/sync'
import {
  countSignatures,
  describeCorrectionTarget,
  getRecordStatus,
  getRecordStatusTitle,
  listCorrections,
  summarizeAgreement,
  type RecordStatus,
  type SummaryFormatters,
} from '@/entities/record'
import { i18n } from '@/shared/i18n'
import type { DateFormatter } from '@/shared/lib/format-date'
import { html, renderDocument, type Html } from '@/shared/lib/printable-document'
import { formatHash } from './format-hash'
import { RECORD_DOCUMENT_STYLE } from './record-document-style'
import { describeFlag } from './record-items'

const t = i18n.getFixedT(null, 'record')

const STATUS_CLASS_NAMES: Record<RecordStatus, string> = {
  sealed: 'panel accent',
  signing: 'panel',
  replaced: 'panel warning',
  mismatch: 'panel warning',
  flagged: 'panel warning',
}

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
    renderCorrections(round, formatDate),
    renderSignatures(round, formatDate),
  ]
  return renderDocument({
    overline: t('document.overline'),
    title: round.snapshot.title,
    subtitle: t('document.subtitle', { date: formatDate(exportedAt, 'date') }),
    style: RECORD_DOCUMENT_STYLE,
    content: html`${sections}`,
  })
}

function renderStatus(round: RoundDetails): Html {
  const status = getRecordStatus(round)
  const { entries, flags } = round.record
  const finalHash = entries[entries.length - 1]?.hash ?? ''
  const flagLines = flags.map((flag) =>
    t('document.flag', { seq: flag.seq, cause: describeFlag(flag, round.record) }),
  )
  return html`<div class="${STATUS_CLASS_NAMES[status]}">
    <h3>${getRecordStatusTitle(round)}</h3>
    ${[t(`document.status.${status}`), ...flagLines].map((line) => html`<p>${line}</p>`)}
    <div class="final-hash">
      <div>${t('document.finalHash', { seq: entries.length })}</div>
      <code>${formatHash(finalHash)}</code>
    </div>
  </div>`
}

function renderSummary(round: RoundDetails, formatters: SummaryFormatters): Html | undefined {
  const { agreement, entries } = round.record
  const summary = agreement && summarizeAgreement(round, agreement, formatters)
  if (!summary || !entries[0]) return undefined

  const { choice, requirements, note, room, review } = summary
  const date = formatters.formatDate(entries[0].entry.createdAt, 'date')
  const caption = t('document.author', { date, name: entries[0].signerName })
  return html`${renderHeading(t('document.agreement'), caption)}
    <p class="summary">
      ${choice.prefix}<strong><bdi>${choice.optionName}</bdi></strong
      >${choice.suffix} ${requirements}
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
    }`
}

function renderCorrections(round: RoundDetails, formatDate: DateFormatter): Html | undefined {
  const corrections = listCorrections(round)
  if (corrections.length === 0) return undefined
  const blocks = corrections.map(
    ({ seq, authorName, createdAt, correctsSeq, text }) =>
      html`<div class="correction unbreakable">
        <strong><bdi>${authorName}</bdi></strong>
        <span class="secondary"
          >· ${formatDate(createdAt, 'timestamp')} · ${t('document.entryNumber', { seq })}</span
        >
        <pre dir="auto">${text}</pre>
        <p class="secondary">${describeCorrectionTarget(round, correctsSeq)}</p>
      </div>`,
  )
  return html`${renderHeading(t('corrections.heading'), t('document.correctionsHint'))}${blocks}`
}

function renderSignatures(round: RoundDetails, formatDate: DateFormatter): Html {
  const signatures = round.record.entries.filter(({ entry }) => entry.body.kind === 'signature')
  const unsignedMembers = round.members.filter((member) => member.hasCommitted && !member.hasSigned)
  const caption = t('status.signing', countSignatures(round))

  return html`${renderHeading(t('document.signatures'), caption)}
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
        ${unsignedMembers.map(({ displayName }) => renderSignerRow(displayName, t('document.notSigned')))}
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

function renderHeading(title: string, caption: string): Html {
  return html`<h2>${title} <span class="secondary">${caption}</span></h2>`
}
