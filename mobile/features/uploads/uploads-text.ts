import { defineText } from '@/lib/i18n'

export const useUploadsText = defineText('uploads', {
  en: {
    title: 'Uploads',
    sheetTitle: 'Upload documents',
    camera: 'Camera',
    gallery: 'Gallery',
    files: 'Files',
    formats: 'JPEG, PNG, HEIC or PDF, up to 20 MB each.',
    cameraHint:
      'The camera reopens after each photo. Close it when you are done.',
    dropHint: 'You can also drop files here.',
    saving: 'Saving on this device: {{done}} of {{total}}',
    chosen_one: '1 file chosen',
    chosen_other: '{{count}} files chosen',
    removeAll: 'Remove all',
    removeFile: 'Remove {{name}}',
    previewFile: 'Preview {{name}}',
    showRest: '+{{count}}: show all',
    category: 'Category',
    period: 'Period',
    chooseCategory: 'Choose what kind of documents these are.',
    onePdf: 'Combine into one PDF',
    onePdfHint: 'For the pages of a single document.',

    send_one: 'Send 1 file',
    send_other: 'Send {{count}} files',
    sendPdf: 'Send as one PDF',
    sendsLater:
      'You are offline. The files are kept on this device and sent when the connection is back.',
    notAdded_one: '1 file was not added',
    notAdded_other: '{{count}} files were not added',
    denied: {
      camera:
        'The app needs the camera to photograph your documents. Allow it in the settings, or choose from your files.',
      gallery:
        'The app needs your photos to send the ones that you choose. Allow it in the settings, or choose from your files.',
    },
    openSettings: 'Open settings',
    chooseFiles: 'Choose from files',
    progress: '{{received}} of {{total}} received',
    waitingForConnection: 'Waiting for connection',
    retrying: 'Trying again shortly',
    drafts_one: '1 file is not sent yet',
    drafts_other: '{{count}} files are not sent yet',
    failed_one: '1 file could not be sent',
    failed_other: '{{count}} files could not be sent',
    received_one: 'Your file was received.',
    received_other: 'All {{count}} files were received.',
    state: {
      draft: 'Not sent yet',
      waiting: 'Queued',
      sending: 'Sending',
      failed: 'Not sent',
      received: 'Received',
    },
    late: 'Its request was closed; the office still has it',
    view: 'View',
    resume: 'Continue',
    tryNow: 'Try now',
    retryAll: 'Retry all',
    saveCopy: 'Save a copy',
    clearReceived: 'Clear received files',
    empty:
      'Nothing is waiting to be sent. Files that you upload are listed here until they are received.',
    discard: {
      title_one: 'Remove this file?',
      title_other: 'Remove {{count}} files?',
      message:
        'The office has not received what you remove. Photos taken in the app are kept nowhere else.',
    },
    leaving: {
      title_one: '1 file has not been sent',
      title_other: '{{count}} files have not been sent',
      signOut:
        'Unsent files stay on this device. Sending goes on when you sign in here again.',
      switch:
        'Unsent files stay on this device for this company. Sending goes on when you come back to it.',
      signOutAnyway: 'Sign out anyway',
      switchAnyway: 'Switch anyway',
      stay: 'Stay',
    },
  },
  tr: {
    title: 'Yüklemeler',
    sheetTitle: 'Evrak yükle',
    camera: 'Kamera',
    gallery: 'Galeri',
    files: 'Dosyalar',
    formats: 'JPEG, PNG, HEIC ya da PDF; dosya başına en çok 20 MB.',
    cameraHint:
      'Kamera her fotoğraftan sonra yeniden açılır. Bitirince kapatın.',
    dropHint: 'Dosyaları buraya sürükleyip bırakabilirsiniz.',
    saving: 'Cihaza kaydediliyor: {{done}}/{{total}}',
    chosen_other: '{{count}} dosya seçildi',
    removeAll: 'Tümünü kaldır',
    removeFile: 'Kaldır: {{name}}',
    previewFile: 'Önizle: {{name}}',
    showRest: '+{{count}}: tümünü göster',
    category: 'Evrak türü',
    period: 'Dönem',
    chooseCategory: 'Evrak türünü seçin.',
    onePdf: 'Tek PDF olarak birleştir',
    onePdfHint: 'Aynı evrakın sayfaları için.',

    send_one: 'Dosyayı gönder',
    send_other: '{{count}} dosyayı gönder',
    sendPdf: 'Tek PDF olarak gönder',
    sendsLater:
      'Bağlantı yok. Dosyalar bu cihazda saklanır ve bağlantı gelince gönderilir.',
    notAdded_other: '{{count}} dosya eklenemedi',
    denied: {
      camera:
        'Evraklarınızın fotoğrafını çekmek için kamera izni gerekiyor. Ayarlardan izin verin ya da dosyalarınızdan seçin.',
      gallery:
        'Seçtiğiniz fotoğrafları göndermek için galeri izni gerekiyor. Ayarlardan izin verin ya da dosyalarınızdan seçin.',
    },
    openSettings: 'Ayarları aç',
    chooseFiles: 'Dosyalardan seç',
    progress: 'Ulaşan dosya: {{received}}/{{total}}',
    waitingForConnection: 'Bağlantı bekleniyor',
    retrying: 'Birazdan yeniden denenecek',
    drafts_other: '{{count}} dosya henüz gönderilmedi',
    failed_other: '{{count}} dosya gönderilemedi',
    received_one: 'Dosyanız ulaştı.',
    received_other: '{{count}} dosyanız ulaştı.',
    state: {
      draft: 'Henüz gönderilmedi',
      waiting: 'Sırada',
      sending: 'Gönderiliyor',
      failed: 'Gönderilemedi',
      received: 'Ulaştı',
    },
    late: 'Talep kapanmıştı; dosya yine de ofise ulaştı',
    view: 'Göster',
    resume: 'Devam et',
    tryNow: 'Şimdi dene',
    retryAll: 'Tümünü yeniden dene',
    saveCopy: 'Kopyasını kaydet',
    clearReceived: 'Ulaşanları temizle',
    empty:
      'Gönderilmeyi bekleyen dosya yok. Yüklediğiniz dosyaları ofise ulaşana kadar buradan izleyebilirsiniz.',
    discard: {
      title_one: 'Bu dosya kaldırılsın mı?',
      title_other: '{{count}} dosya kaldırılsın mı?',
      message:
        'Kaldırdığınız dosyalar ofise gönderilmez. Uygulamada çektiğiniz fotoğrafların başka kopyası yoktur.',
    },
    leaving: {
      title_other: '{{count}} dosya henüz gönderilmedi',
      signOut:
        'Gönderilmeyen dosyalar bu cihazda kalır. Buradan yeniden giriş yaptığınızda gönderim sürer.',
      switch:
        'Gönderilmeyen dosyalar bu firma için cihazda kalır. Firmaya geri döndüğünüzde gönderim sürer.',
      signOutAnyway: 'Yine de çıkış yap',
      switchAnyway: 'Yine de değiştir',
      stay: 'Vazgeç',
    },
  },
})
