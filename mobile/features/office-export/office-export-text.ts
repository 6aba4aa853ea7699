import { defineText } from '@/lib/i18n'

export const useOfficeExportText = defineText('officeExport', {
  en: {
    title: "Download all of the office's data",
    hint: 'Every document and record, in one ZIP file',
    question:
      'The ZIP holds every document in folders by client, and your records as files for Excel. It can be very large, so a computer suits it best. It is not encrypted: keep it somewhere safe.',
    download: 'Download',
    fileName: 'Office data',
  },
  tr: {
    title: 'Ofisin tüm verilerini indir',
    hint: 'Tüm evrak ve kayıtlar tek bir ZIP dosyasında',
    question:
      'ZIP dosyasında tüm evraklar mükellef klasörleriyle, kayıtlarınız da Excel ile açılan dosyalar olarak yer alır. Dosya çok büyük olabilir; bilgisayardan indirmeniz önerilir. Şifreli değildir, güvenli bir yerde saklayın.',
    download: 'İndir',
    fileName: 'Ofis verileri',
  },
})
