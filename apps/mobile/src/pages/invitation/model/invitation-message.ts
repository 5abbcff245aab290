import { createJoinLink, formatJoinCode } from '@kinpact/protocol'
import type { RoundDetails } from '@kinpact/sync'
import { i18n } from '@/shared/i18n'
import type { DateFormatter } from '@/shared/lib/format-date'

/** Holds the code as well as the link, since some messengers do not open an app's own scheme. */
export function createInvitationMessage(
  { snapshot, deadline, joinCode }: RoundDetails,
  formatDate: DateFormatter,
): string {
  return [
    i18n.t('invitation:message.greeting', { title: snapshot.title }),
    i18n.t('invitation:message.request', { deadline: formatDate(deadline, 'zonedDeadline') }),
    i18n.t('invitation:message.instructions', {
      link: createJoinLink(joinCode),
      code: formatJoinCode(joinCode),
    }),
  ].join('\n\n')
}
