import { periodName } from '@portal/domain/period-names'
import { categoryNames } from '@portal/contract/category-names'
import { writeDay } from '@portal/domain/day-text'
import { clientLink } from '../notifications/client-link'
import type { Language } from '@portal/contract/phrase'
import type { Outstanding, Recipient } from './reminder-store'

const words = {
  en: {
    subject: 'Reminder: we are waiting for your papers',
    greeting: 'Dear',
    opening: 'We are still waiting for these papers:',
    due: 'due',
    inApp: 'You can send them from the app:',
    otherwise: 'Please send them to us as soon as you can.',
  },
  tr: {
    subject: 'Hatırlatma: evrakınızı bekliyoruz',
    greeting: 'Sayın',
    opening: 'Aşağıdaki evrakınızı bekliyoruz:',
    due: 'son gün',
    inApp: 'Uygulamadan gönderebilirsiniz:',
    otherwise: 'En kısa sürede bize iletmenizi rica ederiz.',
  },
}

export function reminderMessage(
  client: Recipient,
  requests: Array<Outstanding>,
  origin: string,
  language: Language,
): { subject: string; text: string } {
  const say = words[language]
  const lines = requests.map(({ category, period, due_date }) =>
    [
      `• ${categoryNames[category][language]}`,
      period && `, ${periodName(language, period)}`,
      due_date && ` (${say.due} ${writeDay(due_date)})`,
    ].join(''),
  )
  const paragraphs = [
    `${say.greeting} ${client.name},`,
    [say.opening, ...new Set(lines)].join('\n'),
    client.has_login
      ? `${say.inApp} ${clientLink(origin, client.id)}`
      : say.otherwise,
    client.office_name,
  ]
  return { subject: say.subject, text: paragraphs.join('\n\n') }
}
