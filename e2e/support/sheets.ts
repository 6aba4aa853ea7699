import { makeSlipPdf } from '#/demo/papers/return-papers'
import { asUpload, smallPhoto } from './photos'
import type { ChosenFile } from './photos'

type Name = string | RegExp
type Step = Name | { chooser: Name; files: Array<ChosenFile> }

const photos = await Promise.all([1, 2].map(smallPhoto))
const strangersSlip = asUpload([
  'Örnek Ticaret Ltd. Şti._KDV1_THK.pdf',
  await makeSlipPdf({
    name: 'Örnek Ticaret Ltd. Şti.',
    taxId: '1234567890',
    type: 'vat',
    period: '2025-12',
    filedAt: '2026-01-26',
    amount: '1250.75',
    payBy: '2026-01-28',
  }),
])

/**
 * The sheets and questions of each screen, by the Turkish names of the taps
 * that open them. A list is tapped in turn, and a chooser is given its files.
 */
export const SHEETS: Record<string, Array<Step | Array<Step>>> = {
  '/office/clients': ['Dışa aktar', 'Filtreler'],
  '/office/clients/[id]': [
    'Evrak yükle',
    'Davet et',
    ['Davet et', 'Daveti oluştur'],
    /^Kaldır: /,
    'Arşivle',
    ['Beyannameler', 'Mükellefiyetleri düzenle'],
    /^KDV · .* verildi/,
  ],
  '/office/documents': ['Dışa aktar'],
  '/office/documents/[id]': [
    [/^Ayrıntılar/, 'Reddet'],
    /^Ayrıntılar/,
    [/^Ayrıntılar/, /^Türü, dönemi/],
  ],
  '/office/board': [/^Dönem: /, 'Akgül İnşaat Ltd. Şti.'],
  '/office/requests/[id]': [
    'Hatırlat',
    'Hazır mesaj',
    'Son günü değiştir',
    'Yeniden aç',
  ],
  '/office/returns/worklist': [/^Aç: /, ['Tümünü seç', 'İşaretle']],
  '/office/returns/import': [
    [{ chooser: 'Dosya seç', files: [strangersSlip] }, /^Örnek Ticaret/],
  ],
  '/office/returns/extensions': ['Süre uzatımı ekle'],
  '/office/appointments': ['Saat ekle'],
  '/office/assistant': ['Fotoğraftan fatura oku'],
  '/office/assistant/[id]': [/A-101/],
  '/office/invoices': [/^Mükellef: /, [/^Mükellef: /, /^Akgül/, 'Fatura ekle']],
  '/office/staff': ['Personel davet et', /sorumlusu yok/, /^İncelenecek/],
  '/office/staff/[id]': ['Ofis sahibi yap', 'Hesabı kapat'],
  '/office/settings': [
    /^Ayşe Yılmaz/,
    /Ofis adı$/,
    /^Otomatik hatırlatmalar/,
    /^Ofisin tüm verilerini/,
    /^Hesabımın/,
    [/^Hesabımın/, /^Ofisi kapat/],
  ],
  '/client': [
    'Evrak gönder',
    ['Evrak gönder', { chooser: 'Dosyalar', files: photos }],
  ],
  '/client/appointments': [/^\d\d:\d\d/, 'İptal et'],
  '/client/settings': [
    /Firma değiştirin/,
    'Şifreyi değiştir',
    /^Giriş yaptığınız/,
    /^Hesabımın/,
  ],
}
