import { defineText } from '@/lib/i18n'

export const useOfficeHomeText = defineText('officeHome', {
  en: {
    waiting: 'Waiting for you',
    new_uploads: { label: 'New uploads', hint: 'Not opened yet' },
    open_requests: { label: 'Open requests', hint: 'Papers still missing' },
    returns_due: { label: 'Returns due', hint: 'This month' },
    overdue: { label: 'Overdue returns', hint: 'Not filed in time' },
    pending_appointments: { label: 'Appointments', hint: 'To approve' },
    tasks_due: { label: 'Tasks due', hint: 'Within 7 days' },
    shortcuts: 'Shortcuts',
    shortcut: {
      ask: 'Ask for papers',
      board: 'Collection board',
      drop: 'Load returns',
      client: 'Add a client',
    },
    start: 'Get started',
    startHint: 'Three steps, and the papers come to you.',
    stepDone: 'Done',
    clients: {
      title: 'Bring in your clients',
      hint: 'Load the list that you keep in Excel.',
    },
    invites: {
      title: 'Invite them',
      hint: 'Each client gets a link to sign in with.',
    },
    requests: {
      title: 'Ask for the first papers',
      hint: 'One request can go to all of them.',
    },
  },
  tr: {
    waiting: 'Sizi bekleyenler',
    new_uploads: { label: 'Yeni evrak', hint: 'Henüz açılmadı' },
    open_requests: { label: 'Açık talepler', hint: 'Evrak bekleniyor' },
    returns_due: { label: 'Beyannameler', hint: 'Bu ay verilecek' },
    overdue: { label: 'Geciken beyanname', hint: 'Son günü geçti' },
    pending_appointments: { label: 'Randevular', hint: 'Onay bekliyor' },
    tasks_due: { label: 'Görevler', hint: '7 gün içinde' },
    shortcuts: 'Kısayollar',
    shortcut: {
      ask: 'Evrak iste',
      board: 'Evrak takibi',
      drop: 'Tahakkuk yükle',
      client: 'Mükellef ekle',
    },
    start: 'Başlarken',
    startHint: 'Üç adım sonra evraklar size gelmeye başlar.',
    stepDone: 'Tamamlandı',
    clients: {
      title: 'Mükelleflerinizi aktarın',
      hint: 'Excel’de tuttuğunuz listeyi yükleyin.',
    },
    invites: {
      title: 'Mükelleflerinizi davet edin',
      hint: 'Her birine bir giriş bağlantısı gönderin.',
    },
    requests: {
      title: 'İlk evrakları isteyin',
      hint: 'Tek seferde hepsinden isteyebilirsiniz.',
    },
  },
})
