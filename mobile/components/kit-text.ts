import { defineText } from '@/lib/i18n'

export const useKitText = defineText('kit', {
  en: {
    offline: 'Offline. You are seeing the last saved copy.',
    navigation: 'Main menu',
    clearField: 'Clear: {{label}}',
    clearSearch: 'Clear the search',
    showPassword: 'Show the password',
    hidePassword: 'Hide the password',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    previousYear: 'Previous year',
    nextYear: 'Next year',
    step: 'Step {{number}} of {{total}}: {{title}}',
    showMore: 'Show more',
  },
  tr: {
    offline: 'Bağlantı yok. Bilgiler güncel olmayabilir.',
    navigation: 'Ana menü',
    clearField: 'Temizle: {{label}}',
    clearSearch: 'Aramayı temizle',
    showPassword: 'Şifreyi göster',
    hidePassword: 'Şifreyi gizle',
    previousMonth: 'Önceki ay',
    nextMonth: 'Sonraki ay',
    previousYear: 'Önceki yıl',
    nextYear: 'Sonraki yıl',
    step: 'Adım {{number}}/{{total}}: {{title}}',
    showMore: 'Daha fazla göster',
  },
})
