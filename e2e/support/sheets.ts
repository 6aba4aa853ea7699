type Name = string | RegExp

/**
 * The sheets and questions of each screen, by the Turkish names of the taps
 * that open them. A list of names is tapped in turn.
 */
export const SHEETS: Record<string, Array<Name | Array<Name>>> = {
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
  '/office/returns/extensions': ['Süre uzatımı ekle'],
  '/office/appointments': ['Saat ekle'],
  '/office/assistant': ['Fotoğraftan fatura oku'],
  '/office/assistant/[id]': [/A-101/],
  '/office/invoices': [/^Mükellef: /, [/^Mükellef: /, /^Akgül/, 'Fatura ekle']],
  '/office/staff': ['Personel davet et', /sorumlusu yok/],
  '/office/staff/[id]': ['Ofis sahibi yap', 'Hesabı kapat'],
  '/office/settings': [
    /^Ayşe Yılmaz/,
    /Ofis adı$/,
    /^Otomatik hatırlatmalar/,
    /^Ofisin tüm verilerini/,
    /^Hesabımın/,
    [/^Hesabımın/, /^Ofisi kapat/],
  ],
  '/client': ['Evrak gönder'],
  '/client/appointments': [/^\d\d:\d\d/, 'İptal et'],
  '/client/settings': [
    /Firma değiştirin/,
    'Şifreyi değiştir',
    /^Giriş yaptığınız/,
    /^Hesabımın/,
  ],
}
