import { defineText } from '@/lib/i18n'

export const useRemindersText = defineText('reminders', {
  en: {
    remind: 'Remind',
    remindLate: 'Remind those who are late',
    title: 'Send a reminder',
    send: 'Send reminder',
    who: {
      late: 'Every client whose due date has passed will be reminded.',
      batch: 'Every client who has not finished this batch will be reminded.',
      period:
        'Every client with papers missing for this period will be reminded.',
      chosen_one: 'This client will be reminded of their missing papers.',
      chosen_other:
        '{{count}} clients will be reminded of their missing papers.',
    },
    how: 'It goes to the app and by e-mail. Nobody gets more than one reminder a day.',
    result: {
      reminded_zero: 'No reminder was sent.',
      reminded_one: '1 client was reminded.',
      reminded_other: '{{count}} clients were reminded.',
      already_reminded_one: '1 client has already had a reminder today.',
      already_reminded_other:
        '{{count}} clients have already had a reminder today.',
      unreachable_one:
        '1 client cannot be reached: they have not joined the app, or have switched reminders off. Share a ready-made message with them.',
      unreachable_other:
        '{{count}} clients cannot be reached: they have not joined the app, or have switched reminders off. Share a ready-made message with them.',
      not_waiting_one: '1 client has no open request.',
      not_waiting_other: '{{count}} clients have no open request.',
    },
    lastReminded: 'Last reminded',
    remindedAt: 'Reminded: {{when}}',
    never: 'Not yet',
    message: {
      title: 'Ready-made message',
      language: 'Language of the message',
      text: 'Message',
      whatsApp: 'Open in WhatsApp',
      noWhatsApp: 'WhatsApp could not be opened. Use Share instead.',
      nothingOwed: 'This client has no open request.',
    },
    schedule: {
      title: 'Automatic reminders',
      off: 'Off',
      automatic: 'Remind automatically',
      automaticHint:
        'For requests with a due date, from 09:00, until the client answers.',
      before: 'Before the due date',
      daysBefore_zero: 'On the day',
      daysBefore_one: '1 day before',
      daysBefore_other: '{{count}} days before',
      after: 'After the due date',
      afterHint: 'The first goes out on the day after the due date.',
      every_one: 'Every day',
      every_other: 'Every {{count}} days',
      noRepeat: 'Do not remind',
      whenLate_one: 'Every day when late',
      whenLate_other: 'Every {{count}} days when late',
      ownerOnly: 'Set by the owner',
    },
  },
  tr: {
    remind: 'Hatırlat',
    remindLate: 'Gecikenlere hatırlat',
    title: 'Hatırlatma gönder',
    send: 'Hatırlatmayı gönder',
    who: {
      late: 'Son günü geçen tüm mükelleflere hatırlatma gidecek.',
      batch: 'Bu gönderimde evrakı eksik olan mükelleflere hatırlatma gidecek.',
      period:
        'Bu dönemde evrakı eksik olan tüm mükelleflere hatırlatma gidecek.',
      chosen_one: 'Bu mükellefe eksik evrakı hatırlatılacak.',
      chosen_other: '{{count}} mükellefe eksik evrakı hatırlatılacak.',
    },
    how: 'Uygulamadan ve e-postayla iletilir. Kimseye günde birden fazla hatırlatma gitmez.',
    result: {
      reminded_zero: 'Hatırlatma gönderilmedi.',
      reminded_other: '{{count}} mükellefe hatırlatıldı.',
      already_reminded_other: '{{count}} mükellefe bugün zaten hatırlatılmış.',
      unreachable_other:
        '{{count}} mükellefe ulaşılamadı: uygulamaya katılmamış ya da hatırlatmaları kapatmış. Evrak takibinde adına dokunup hazır mesaj gönderebilirsiniz.',
      not_waiting_other: '{{count}} mükellefin açık talebi yok.',
    },
    lastReminded: 'Son hatırlatma',
    remindedAt: 'Hatırlatıldı: {{when}}',
    never: 'Henüz yok',
    message: {
      title: 'Hazır mesaj',
      language: 'Mesajın dili',
      text: 'Mesaj',
      whatsApp: 'WhatsApp’ta aç',
      noWhatsApp: 'WhatsApp açılamadı. Paylaş düğmesini kullanın.',
      nothingOwed: 'Bu mükellefin açık talebi yok.',
    },
    schedule: {
      title: 'Otomatik hatırlatmalar',
      off: 'Kapalı',
      automatic: 'Otomatik hatırlat',
      automaticHint:
        'Son günü olan taleplerde, mükellef yanıt verene kadar gönderilir. Gönderim 09:00’da başlar.',
      before: 'Son günden önce',
      daysBefore_zero: 'Son gün',
      daysBefore_other: '{{count}} gün önce',
      after: 'Son günden sonra',
      afterHint: 'İlk hatırlatma son günün ertesi günü gider.',
      every_one: 'Her gün',
      every_other: '{{count}} günde bir',
      noRepeat: 'Hatırlatma yok',
      whenLate_one: 'Gecikince her gün',
      whenLate_other: 'Gecikince {{count}} günde bir',
      ownerOnly: 'Ofis sahibi belirler',
    },
  },
})
