import { subMinutes } from 'date-fns/subMinutes'
import { headlineOf } from '@portal/contract/notification-headline'
import { shiftDay } from '@portal/domain/days'
import { clientLink } from './client-link'
import { claimDigests } from './digest-store'
import type { Scope } from '#/db/scope'
import type { Services } from '#/integrations/services'
import type { Digest } from './digest-store'

const UNREAD_MINUTES = 5
const MINUTES_BETWEEN_MAILS = 60
const STALE_AFTER_DAYS = 7
const MAX_LINES = 20

const words = {
  en: {
    subject: (count: number) => `You have ${count} new notifications`,
    greeting: 'Hello',
    more: (count: number) => `and ${count} more`,
    open: 'Open the app:',
    footer: 'You can turn these e-mails off in the app, under Settings.',
  },
  tr: {
    subject: (count: number) => `${count} yeni bildiriminiz var`,
    greeting: 'Merhaba',
    more: (count: number) => `ve ${count} bildirim daha`,
    open: 'Uygulamayı açın:',
    footer: 'Bu e-postaları uygulamada Ayarlar bölümünden kapatabilirsiniz.',
  },
}

function write(
  { lines, role, language, display_name }: Digest,
  origin: string,
): { subject: string; text: string } {
  const say = words[language]
  const headlines = lines.map((line) => {
    const headline = headlineOf(line, role)[language]
    // One login can hold several companies.
    return role === 'client' && line.client_name
      ? `${line.client_name}: ${headline}`
      : headline
  })
  const rest = headlines.length - MAX_LINES
  const listed = [
    ...headlines.slice(0, MAX_LINES),
    ...(rest > 0 ? [say.more(rest)] : []),
  ]
  const link =
    role === 'client'
      ? clientLink(origin, lines[0]?.client_id)
      : `${origin}/app/office/notifications`
  const paragraphs = [
    `${say.greeting} ${display_name},`,
    listed.map((line) => `• ${line}`).join('\n'),
    `${say.open} ${link}`,
    say.footer,
  ]
  return {
    subject: lines.length > 1 ? say.subject(lines.length) : headlines.join(),
    text: paragraphs.join('\n\n'),
  }
}

/** Reaches those whose app is closed: one mail each, for all that they have not read. */
export async function mailDigests(
  scope: Scope,
  services: Pick<Services, 'mail' | 'origin'>,
): Promise<void> {
  if (!services.mail.enabled) return
  const digests = await claimDigests(scope, {
    since: shiftDay(scope.today, -STALE_AFTER_DAYS),
    unreadSince: subMinutes(scope.now, UNREAD_MINUTES),
    mailedBefore: subMinutes(scope.now, MINUTES_BETWEEN_MAILS),
  })
  await services.mail.send(
    scope,
    digests.map((digest) => ({
      to: digest.email,
      fromName: digest.office_name,
      ...write(digest, services.origin()),
    })),
  )
}
