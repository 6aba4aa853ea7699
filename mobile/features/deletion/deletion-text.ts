import { defineText } from '@/lib/i18n'

export const useDeletionText = defineText('deletion', {
  en: {
    section: 'Account and data',
    request: 'Request deletion of my account and data',
    title: 'Delete my account',
    when: 'It is carried out on {{date}}. Until then you can keep using the app and withdraw the request.',
    goes: 'What is deleted',
    stays: 'What stays, and why',
    client: {
      goes: 'Your login, profile, assistant messages and notifications. If you are a person and this is your only login, also the files under “Other” that nobody asked for.',
      stays:
        'The client record with its receipts, invoices, bank slips, certificates, returns and appointments. Tax law requires records to be kept for 5 years, and commercial law for 10. They will no longer be linked to your login.',
    },
    staff: {
      goes: 'Your login, profile, assistant messages and notifications.',
      stays:
        'The files and entries you made for clients, because the law requires their records to be kept. They will no longer be linked to you.',
    },
    send: 'Request deletion',
    received: 'Deletion request received',
    pending: 'Your account will be deleted on {{date}}.',
    pendingOffice: 'The office and all its data will be deleted on {{date}}.',
    withdraw: 'Withdraw the request',
    withdrawn: 'Request withdrawn',
    owner: {
      choose:
        'An office needs an owner. Hand it to a staff member first, or close it with everything in it.',
      handOver: 'Hand the office over',
      handOverHint: 'Afterwards you can delete your own account here.',
      close: 'Close the office',
      closeHint: 'Deletes every client, file and login.',
      warning:
        'Every client, file, return and login of this office is deleted for good. You must still keep your clients’ records by law, so export them first. Your staff and clients are told the date.',
      name: 'Office name',
      nameHint: 'Type “{{name}}” to confirm.',
      password: 'Your password',
    },
    list: {
      title: 'Deletion requests',
      subtitle: 'Each is carried out by itself on its 30th day.',
      none: 'Nobody has asked for deletion.',
      erased: 'Erased user',
      office: 'The whole office',
      asked: '{{role}} · asked on {{date}}',
      due: 'To be deleted on {{date}}',
      done: 'Deleted on {{date}}',
    },
  },
  tr: {
    section: 'Hesap ve veriler',
    request: 'Hesabımın ve verilerimin silinmesini iste',
    title: 'Hesabımı sil',
    when: 'Hesabınız {{date}} tarihinde silinir. O güne kadar uygulamayı kullanabilir, talebi geri çekebilirsiniz.',
    goes: 'Neler silinir?',
    stays: 'Neler, neden kalır?',
    client: {
      goes: 'Giriş hesabınız, profiliniz, asistan yazışmalarınız ve bildirimleriniz silinir. Gerçek kişi mükellefseniz ve adınıza başka giriş hesabı yoksa, talep edilmeden “Diğer” türünde gönderilen dosyalar da silinir.',
      stays:
        'Mükellef kaydı ile fiş, fatura, dekont, resmî belge, beyanname ve randevular. Kayıtlar Vergi Usul Kanunu gereği 5, Türk Ticaret Kanunu gereği 10 yıl saklanır. Giriş hesabınızla bağları kaldırılır.',
    },
    staff: {
      goes: 'Giriş hesabınız, profiliniz, asistan yazışmalarınız ve bildirimleriniz.',
      stays:
        'Mükellefler için yüklediğiniz dosyalar ve girdiğiniz kayıtlar; bunların saklanması yasal zorunluluktur. Sizinle bağları kaldırılır.',
    },
    send: 'Silme talebi gönder',
    received: 'Silme talebiniz alındı',
    pending: 'Hesabınız {{date}} tarihinde silinecek.',
    pendingOffice: 'Ofis ve tüm verileri {{date}} tarihinde silinecek.',
    withdraw: 'Talebi geri çek',
    withdrawn: 'Talep geri çekildi',
    owner: {
      choose:
        'Ofis sahipsiz kalamaz. Önce ofisi bir personele devredin ya da tüm verileriyle kapatın.',
      handOver: 'Ofisi devret',
      handOverHint: 'Ardından kendi hesabınızı buradan silebilirsiniz.',
      close: 'Ofisi kapat',
      closeHint: 'Tüm mükellefler, dosyalar ve hesaplar silinir.',
      warning:
        'Ofisin tüm mükellefleri, dosyaları, beyannameleri ve hesapları kalıcı olarak silinir. Kayıtları saklama yükümlülüğünüz sürer; önce dışa aktarın. Kapanış tarihi personelinize ve mükelleflerinize bildirilir.',
      name: 'Ofis adı',
      nameHint: 'Onaylamak için “{{name}}” yazın.',
      password: 'Şifreniz',
    },
    list: {
      title: 'Silme talepleri',
      subtitle: 'Her talep 30. gününde kendiliğinden uygulanır.',
      none: 'Silme talebi yok.',
      erased: 'Silinmiş kullanıcı',
      office: 'Ofisin tamamı',
      asked: '{{role}} · talep tarihi {{date}}',
      due: '{{date}} tarihinde silinecek',
      done: '{{date}} tarihinde silindi',
    },
  },
})
