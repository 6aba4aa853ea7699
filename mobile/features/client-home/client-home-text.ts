import { defineText } from '@/lib/i18n'

export const useClientHomeText = defineText('clientHome', {
  en: {
    wanted: 'Papers your advisor needs',
    nothingWanted: 'Nothing is wanted from you right now.',
    glance: {
      wanted: 'Open requests',
      late: '{{count}} overdue',
      due: 'Send by: {{day}}',
      noDueDate: 'No due date',
      allSent: 'All done',
      toPay: 'Tax to pay',
      payBy_one: 'Pay by: {{day}}',
      payBy_other: '{{count}} payments, first: {{day}}',
      noPayment: 'None announced',
    },
    shortcuts: 'Shortcuts',
    send: 'Send a document',
    assistant: 'Ask a question',
    appointment: 'Book an appointment',
    requests: 'All requests',
  },
  tr: {
    wanted: 'Sizden istenen evrak',
    nothingWanted: 'Şu anda sizden istenen evrak yok.',
    glance: {
      wanted: 'Açık talepler',
      late: '{{count}} talep gecikti',
      due: 'Son gün: {{day}}',
      noDueDate: 'Son gün belirtilmedi',
      allSent: 'Hepsi tamam',
      toPay: 'Ödenecek vergi',
      payBy_one: 'Son ödeme: {{day}}',
      payBy_other: '{{count}} ödeme, ilki {{day}}',
      noPayment: 'Bildirilen ödeme yok',
    },
    shortcuts: 'Kısayollar',
    send: 'Evrak gönder',
    assistant: 'Soru sor',
    appointment: 'Randevu al',
    requests: 'Tüm talepler',
  },
})
