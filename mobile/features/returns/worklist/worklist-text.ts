import { defineText } from '@/lib/i18n'

export const useWorklistText = defineText('return-worklist', {
  en: {
    title: 'Worklist',
    month: 'Month of the due dates',
    show: 'Show',
    allTypes: 'All types',
    view: {
      pending: 'To file',
      ready: 'Ready to file',
      waiting: 'Waiting for papers',
      overdue: 'Overdue',
      filed: 'Filed',
    },
    empty: {
      pending: 'No tracked return is left to file in this month.',
      ready: 'No return has all its papers in yet.',
      waiting: 'No return is waiting for papers.',
      overdue: 'No return is overdue.',
      filed: 'Nothing has been filed for this month yet.',
    },
    noMatch: 'No return matches the search and filters.',
    papers: {
      in: 'Papers in',
      waiting: 'Waiting for papers',
      not_asked: 'Papers not asked for',
    },
    selectAll: 'Select all',
    remind: 'Remind',
    remindSelected: 'Remind the selected',
    open: 'Open {{name}}',
  },
  tr: {
    title: 'İş listesi',
    month: 'Verileceği ay',
    show: 'Göster',
    allTypes: 'Tüm türler',
    view: {
      pending: 'Verilecek',
      ready: 'Beyana hazır',
      waiting: 'Evrak bekleyen',
      overdue: 'Geciken',
      filed: 'Verilen',
    },
    empty: {
      pending: 'Takip edilenler arasında bu ay verilecek beyanname yok.',
      ready: 'Henüz evrakı tamamlanan beyanname yok.',
      waiting: 'Evrak bekleyen beyanname yok.',
      overdue: 'Geciken beyanname yok.',
      filed: 'Bu ay için henüz verilen beyanname yok.',
    },
    noMatch: 'Aramaya ve filtrelere uyan beyanname yok.',
    papers: {
      in: 'Evrak tamam',
      waiting: 'Evrak bekleniyor',
      not_asked: 'Evrak istenmedi',
    },
    selectAll: 'Tümünü seç',
    remind: 'Hatırlat',
    remindSelected: 'Seçilenlere hatırlat',
    open: 'Aç: {{name}}',
  },
})
