import { defineText } from '@/lib/i18n'

export const useClientHomeText = defineText('clientHome', {
  en: {
    wanted: 'Papers your advisor needs',
    nothingWanted: 'Nothing is wanted from you right now.',
    shortcuts: 'Shortcuts',
    send: 'Send a document',
    assistant: 'Ask a question',
    appointment: 'Book an appointment',
    requests: 'Past requests',
  },
  tr: {
    wanted: 'Sizden istenen evrak',
    nothingWanted: 'Şu anda sizden istenen evrak yok.',
    shortcuts: 'Kısayollar',
    send: 'Evrak gönder',
    assistant: 'Soru sor',
    appointment: 'Randevu al',
    requests: 'Geçmiş talepler',
  },
})
