import { defineText } from '@/lib/i18n'

export const useBoardText = defineText('board', {
  en: {
    title: 'Collection board',
    missing: 'Missing',
    progress_one: '{{done}} of 1 client complete',
    progress_other: '{{done}} of {{count}} clients complete',
    nothingAsked: 'Nobody has been asked for {{period}} yet.',
    nobodyMissing: 'Nobody is missing for this period.',
    noMatch: 'No client matches.',
    cell: '{{client}}, {{category}}: {{state}}',
    column: 'Filter by {{category}}',
    staff: 'Staff member',
    allStaff: 'All staff',
    noRequests: 'Nothing has been asked of this client for this period.',
  },
  tr: {
    title: 'Evrak takibi',
    missing: 'Eksik',
    progress_other: '{{done}} / {{count}} mükellefin evrakı tamam',
    nothingAsked: '{{period}} dönemi için henüz evrak istenmedi.',
    nobodyMissing: 'Bu dönemde evrakı eksik mükellef yok.',
    noMatch: 'Eşleşen mükellef yok.',
    cell: '{{client}}, {{category}}: {{state}}',
    column: '{{category}} sütununa göre filtrele',
    staff: 'Personel',
    allStaff: 'Tüm personel',
    noRequests: 'Bu mükelleften bu dönem için evrak istenmedi.',
  },
})
