import { defineText } from '@/lib/i18n'

export const useNotificationsText = defineText('notifications', {
  en: {
    title: 'Notifications',
    bell_zero: 'Notifications',
    bell_other: 'Notifications, {{count}} unread',
    several: '{{count}} new notifications',
    open: 'Open',
    unread: 'New',
    readAll: 'Mark all as read',
    empty: 'No notifications yet. What happens will show up here.',
    topic: {
      uploads: 'New documents',
      requests: 'Document requests',
      reminders: 'Reminders',
      returns: 'Filed returns',
      appointments: 'Appointments',
      joins: 'Clients who join',
    },
    mail: 'Send by e-mail too',
    mailHint: 'What you have not read after a few minutes comes as one e-mail.',
    noMail:
      'This office has not set up e-mail, so notifications show only in the app.',
  },
  tr: {
    title: 'Bildirimler',
    bell_zero: 'Bildirimler',
    bell_other: 'Bildirimler, {{count}} okunmamış',
    several: '{{count}} yeni bildirim',
    open: 'Aç',
    unread: 'Yeni',
    readAll: 'Tümünü okundu say',
    empty: 'Henüz bildirim yok. Gelişmeleri burada göreceksiniz.',
    topic: {
      uploads: 'Yeni evrak',
      requests: 'Evrak talepleri',
      reminders: 'Hatırlatmalar',
      returns: 'Verilen beyannameler',
      appointments: 'Randevular',
      joins: 'Uygulamaya katılan mükellefler',
    },
    mail: 'E-postayla da gönder',
    mailHint: 'Birkaç dakika içinde okumadıklarınız tek bir e-postayla gelir.',
    noMail:
      'Bu ofiste e-posta kurulu olmadığı için bildirimler yalnızca uygulamada görünür.',
  },
})
