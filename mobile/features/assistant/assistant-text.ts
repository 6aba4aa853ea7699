import { defineText } from '@/lib/i18n'

export const useAssistantText = defineText('assistant', {
  en: {
    title: 'Assistant',
    welcome: {
      office:
        'Ask about missing papers, returns, appointments or a tax certificate, for all your clients or one by name. To enter invoices, paste lines from Excel or attach photos.',
      client:
        'Ask about your missing papers, returns, appointments or tax certificate. I answer at once, from your own records.',
    },
    message: 'Message',
    placeholder: { office: 'Ask, or paste invoices', client: 'Ask a question' },
    attach: 'Read invoices from photos',
    attachHint:
      'Up to {{most}} at a time, one invoice or receipt in each. They are read, not kept.',
    earlier: 'Earlier messages',
    answering: 'Looking it up…',
    scanning: 'Reading the files…',
    review: 'Open the draft table',
    savedSee: 'Saved. See the invoices',
    drafts: {
      title: 'Draft invoices',
      client: 'Whose invoices are these?',
      clientNeeded: 'Choose the client.',
      show: 'Lines shown',
      faulty: 'To fix',
      edit: 'Line {{number}}',
      source: {
        text: 'As pasted',
        qr: 'From the QR code in',
        ocr: 'Read from',
      },
      removed: 'Line removed',
      allFixed: 'Nothing is left to fix.',
      noLines: 'No lines are left.',
      blocked_one: 'Not saved: fix or remove the red line.',
      blocked_other: 'Not saved: fix or remove the {{count}} red lines.',
      skipRepeats: 'Save only new',
      saveRepeats: 'Save all',
      save_one: 'Save 1 line',
      save_other: 'Save {{count}} lines',
      saved_one: '1 invoice line saved',
      saved_other: '{{count}} invoice lines saved',
    },
  },
  tr: {
    title: 'Asistan',
    welcome: {
      office:
        'Eksik evrak, beyanname, randevu ve vergi levhası hakkında soru sorabilirsiniz. Tek bir mükellef için adını da yazın. Fatura girmek için Excel’den satır yapıştırın ya da fotoğraf ekleyin.',
      client:
        'Eksik evraklarınızı, beyannamelerinizi, randevularınızı ve vergi levhanızı sorun. Kendi kayıtlarınıza bakıp hemen yanıtlarım.',
    },
    message: 'Mesaj',
    placeholder: {
      office: 'Soru ya da fatura satırı',
      client: 'Sorunuzu yazın',
    },
    attach: 'Fotoğraftan fatura oku',
    attachHint:
      'Her birinde tek fatura ya da fiş olan en çok {{most}} dosya. Dosyalar okunur, saklanmaz.',
    earlier: 'Önceki mesajlar',
    answering: 'Bakıyorum…',
    scanning: 'Dosyalar okunuyor…',
    review: 'Taslak tablosunu aç',
    savedSee: 'Kaydedildi. Faturaları gör',
    drafts: {
      title: 'Fatura taslakları',
      client: 'Faturalar hangi mükellefe ait?',
      clientNeeded: 'Mükellefi seçin.',
      show: 'Gösterilen satırlar',
      faulty: 'Düzeltilecek',
      edit: '{{number}}. satır',
      source: {
        text: 'Yapıştırılan satır',
        qr: 'Karekodu okunan dosya',
        ocr: 'Yazısı okunan dosya',
      },
      removed: 'Satır kaldırıldı',
      allFixed: 'Düzeltilecek satır kalmadı.',
      noLines: 'Hiç satır kalmadı.',
      blocked_one: 'Kaydedilmedi: kırmızı satırı düzeltin ya da kaldırın.',
      blocked_other:
        'Kaydedilmedi: {{count}} kırmızı satırı düzeltin ya da kaldırın.',
      skipRepeats: 'Yenileri kaydet',
      saveRepeats: 'Tümünü kaydet',
      save_other: '{{count}} satırı kaydet',
      saved_other: '{{count}} fatura satırı kaydedildi',
    },
  },
})
