import { defineText } from '@/lib/i18n'

export const useFormText = defineText('clientForm', {
  en: {
    newTitle: 'New client',
    editTitle: 'Edit client',
    identity: 'Identity',
    digits: '{{count}} digits',
    valid: 'The check digit is right',
    naceHint: 'Six digits, as in 47.11.01',
    trackHint: 'Choose an earlier month to track the returns now due.',
    emailHint: 'Invitations go to this address.',
    officerName: 'Name of person {{number}}',
    officerRole: 'Role of person {{number}}',
    officerShare: 'Share of person {{number}} (%)',
    share: 'Share',
    percent: '%',
    removeOfficer: 'Remove person {{number}}',
    addOfficer: 'Add a partner or manager',
    shareTotal: 'Shares total {{share}}',
    conflictTitle: 'Someone else changed this client meanwhile',
    conflict:
      'Their changes are now in the form, along with yours. Check it and save again.',
    taken: '{{label}}: {{value}}',
    clashing:
      '{{label}}: they saved “{{value}}”. Saving replaces it with yours.',
  },
  tr: {
    newTitle: 'Yeni mükellef',
    editTitle: 'Mükellefi düzenle',
    identity: 'Kimlik bilgileri',
    digits: '{{count}} hane',
    valid: 'Kontrol hanesi doğru',
    naceHint: '47.11.01 gibi altı rakam',
    trackHint:
      'Bu ay verilecek beyannameleri de izlemek için önceki bir ayı seçin.',
    emailHint: 'Davet bu adrese gönderilir.',
    officerName: '{{number}}. kişinin adı soyadı',
    officerRole: '{{number}}. kişinin görevi',
    officerShare: '{{number}}. kişinin payı (%)',
    share: 'Pay',
    percent: '%',
    removeOfficer: '{{number}}. kişiyi kaldır',
    addOfficer: 'Ortak ya da yönetici ekle',
    shareTotal: 'Payların toplamı {{share}}',
    conflictTitle: 'Siz düzenlerken bu mükellefi başkası değiştirdi',
    conflict:
      'Yapılan değişiklikler sizinkilerle birlikte forma işlendi. Kontrol edip yeniden kaydedin.',
    taken: '{{label}}: {{value}}',
    clashing:
      '{{label}}: “{{value}}” olarak kaydedilmiş. Kaydederseniz sizin yazdığınız geçerli olur.',
  },
})
