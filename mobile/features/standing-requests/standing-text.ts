import { defineText } from '@/lib/i18n'
import type { StandingRule } from '@portal/domain/standing-schedule'

export const useStandingText = defineText('standing', {
  en: {
    title: 'Standing requests',
    one: 'Standing request',
    add: 'New standing request',
    setUp: 'Set one up',
    empty:
      'Set it up once, and each month your clients are asked for last month’s papers without you doing anything.',
    onlyYours:
      'Only your own are listed. The owner’s go out too, and no client is asked twice for the same papers.',
    everyClient: 'Every client',
    everyClientHint:
      'Clients you add later are included; archived ones are not.',
    rule: 'Sent on day {{send}}, due on day {{due}}',
    ruleNextMonth: 'Sent on day {{send}}, due on day {{due}} of the next month',
    sendDay: 'Send on day',
    dueDay: 'Due on day',
    daysHint: 'Days of the month. In a shorter month, its last day is used.',
    schedule: 'Each month',
    sendNow: 'Ask for {{period}} now',
    sendNowHint: 'Clients who have already been asked for it are left out.',
    first: 'The first goes out on {{day}}, for {{period}}.',
    firstNow: 'The first goes out now, for {{period}}.',
    next: 'Next: {{day}}',
    paused: 'Paused',
    pause: 'Pause',
    resume: 'Resume',
    saved: 'The standing request is saved.',
    deleteTitle: 'Delete this standing request?',
    deleteMessage: 'No more will be sent. Those already sent stay.',
    deleted: 'The standing request is deleted.',
  },
  tr: {
    title: 'Düzenli talepler',
    one: 'Düzenli talep',
    add: 'Yeni düzenli talep',
    setUp: 'Düzenli talep tanımla',
    empty:
      'Bir kez tanımlayın; önceki ayın evrakı mükelleflerinizden her ay otomatik istensin.',
    onlyYours:
      'Burada yalnızca sizin tanımladıklarınız görünür. Ofis sahibinin tanımladıkları da gönderilir; aynı evrak iki kez istenmez.',
    everyClient: 'Tüm mükellefler',
    everyClientHint: 'Sonradan ekledikleriniz dahil, arşivdekiler hariç.',
    rule: 'Ayın {{send}}. günü gönderilir, son gün ayın {{due}}. günü',
    ruleNextMonth:
      'Ayın {{send}}. günü gönderilir, son gün ertesi ayın {{due}}. günü',
    sendDay: 'Gönderim günü',
    dueDay: 'Son gün',
    daysHint:
      'Ayın kaçıncı günü olduğunu yazın. Ay daha kısaysa ayın son günü esas alınır.',
    schedule: 'Her ay',
    sendNow: '{{period}} evrakını şimdi iste',
    sendNowHint: 'Bu evrakı daha önce istediğiniz mükellefler atlanır.',
    first: 'İlk talep {{day}} tarihinde, {{period}} dönemi için gönderilecek.',
    firstNow: 'İlk talep şimdi, {{period}} dönemi için gönderilecek.',
    next: 'Sıradaki: {{day}}',
    paused: 'Duraklatıldı',
    pause: 'Duraklat',
    resume: 'Devam ettir',
    saved: 'Düzenli talep kaydedildi.',
    deleteTitle: 'Düzenli talep silinsin mi?',
    deleteMessage: 'Yeni talep gönderilmez. Gönderilmiş olanlar kalır.',
    deleted: 'Düzenli talep silindi.',
  },
})

export function useRuleWords(): (rule: StandingRule) => string {
  const t = useStandingText()
  return ({ send_day: send, due_day: due }) =>
    t(due < send ? 'ruleNextMonth' : 'rule', { send, due })
}
