import { defineText } from '@/lib/i18n'

export const useAskText = defineText('ask', {
  en: {
    steps: { who: 'Who', what: 'What', review: 'Review' },
    chooseClients: 'Choose at least one client.',
    noteHint: 'The client sees this with the request.',
    periodHint: 'The month that the papers belong to.',
    noPeriod: 'Without a period, it does not show on the collection board.',
    dueHint: 'Reminders follow this date.',
    noDue: 'Without a due date, no automatic reminder is sent.',
    duePast: 'This date has passed, so the request starts as overdue.',
    send: 'Send request',
    willSend_one:
      '1 request will be sent, and the client will be notified if they have joined the app.',
    willSend_other:
      '{{count}} requests will be sent, one for each client and kind of paper. Clients who have joined the app will be notified.',
    sent_one: 'The request is sent.',
    sent_other: '{{count}} requests are sent.',
  },
  tr: {
    steps: { who: 'Mükellef', what: 'Evrak', review: 'Özet' },
    chooseClients: 'En az bir mükellef seçin.',
    noteHint: 'Mükellef bunu taleple birlikte görür.',
    periodHint: 'Evrakın ait olduğu ay.',
    noPeriod: 'Dönemi olmayan talep evrak takibinde görünmez.',
    dueHint: 'Hatırlatmalar bu tarihe göre gönderilir.',
    noDue: 'Son gün seçmezseniz otomatik hatırlatma gönderilmez.',
    duePast: 'Bu tarih geçtiği için talep gecikmiş olarak açılır.',
    send: 'Talebi gönder',
    willSend_one:
      '1 talep gönderilecek. Mükellef uygulamaya katıldıysa bildirim alır.',
    willSend_other:
      'Her mükellef ve evrak türü için ayrı bir talep açılır: toplam {{count}} talep. Uygulamaya katılan mükellefler bildirim alır.',
    sent_one: 'Talep gönderildi.',
    sent_other: '{{count}} talep gönderildi.',
  },
})
