import { defineText } from '@/lib/i18n'

export const useInvitesText = defineText('invites', {
  en: {
    invite: 'Invite',
    inviteTitle: 'Invite to the app',
    email: 'E-mail',
    emailHint: 'Without one, whoever opens the link gives their own.',
    sendMail: 'Send it by e-mail too',
    create: 'Create the invite',
    code: {
      invite: 'The invite is ready',
      reset: 'The reset code is ready',
      qr: 'QR code of the link',
      mailed: 'Sent to {{email}}.',
      once: 'It works once, until {{until}}, and is shown only now. Whoever has it can sign in.',
      copyLink: 'Copy link',
      copyCode: 'Copy code',
      inviteMessage:
        '{{office}} has invited you to its portal. Open this link to join: {{link}}',
      resetMessage:
        '{{office}}: open this link to set a new password: {{link}}',
    },
    logins: {
      title: 'Logins',
      none: 'Nobody can sign in for this client yet.',
      joined: 'Joined {{day}}',
      invitedBy: 'invited by {{name}}',
      review: 'To review',
      reviewWhy:
        'Whoever invited this login has lost the client, and may have used the invite themselves. Keep it only if it is the client’s own.',
      keep: 'Keep',
      kept: 'The login was kept.',
      resetCode: 'Reset code',
      resetCodeFor: 'Reset code for {{name}}',
      removeLabel: 'Remove {{name}}',
      removeTitle: 'Remove {{name}}?',
      removeMessage:
        'They lose {{client}} at once, on every device. What they sent stays.',
      removed: 'The login was removed.',
    },
    open: {
      anyAddress: 'Invite link',
      waiting: 'Waiting, until {{day}}',
      expired: 'Expired',
      resend: 'Send again',
      revoke: 'Revoke',
      revokeTitle: 'Revoke this invite?',
      revokeMessage: 'Its code and its link stop working.',
      revoked: 'The invite was revoked.',
    },
    many: {
      title: 'Invite clients',
      intro:
        'Those with neither a login nor an open invite are ticked. Inviting someone again replaces their earlier link.',
      sendMail: 'E-mail those who have an address',
      noMail: 'This server sends no mail, so you will get links to share.',
      submit_zero: 'Choose clients',
      submit_one: 'Invite 1 client',
      submit_other: 'Invite {{count}} clients',
      ready_one: '1 invite is ready',
      ready_other: '{{count}} invites are ready',
      counts: 'Sent by e-mail: {{mailed}}. For you to share: {{unmailed}}.',
      keepThem:
        'The links are shown only now. Download the sheet to share them later.',
      sheet: 'Download the sheet',
      fileName: 'Invites.xlsx',
      mailed: 'E-mailed',
      toShare: 'To share',
      leaveTitle: 'Leave without the links?',
      leaveMessage:
        'The links that were not e-mailed cannot be shown again. You would have to invite those clients anew.',
      leave: 'Leave',
    },
  },
  tr: {
    invite: 'Davet et',
    inviteTitle: 'Uygulamaya davet et',
    email: 'E-posta',
    emailHint: 'Boş bırakırsanız bağlantıyı açan kişi kendi adresini yazar.',
    sendMail: 'E-postayla da gönder',
    create: 'Daveti oluştur',
    code: {
      invite: 'Davet hazır',
      reset: 'Sıfırlama kodu hazır',
      qr: 'Bağlantının karekodu',
      mailed: '{{email}} adresine gönderildi.',
      once: '{{until}} tarihine kadar geçerli ve tek kullanımlıktır; bir daha gösterilmez. Kodu bilen herkes giriş yapabilir.',
      copyLink: 'Bağlantıyı kopyala',
      copyCode: 'Kodu kopyala',
      inviteMessage:
        '{{office}} sizi portalına davet ediyor. Katılmak için bu bağlantıyı açın: {{link}}',
      resetMessage:
        '{{office}}: yeni şifrenizi belirlemek için bu bağlantıyı açın: {{link}}',
    },
    logins: {
      title: 'Kullanıcılar',
      none: 'Bu mükellef adına henüz kimse giriş yapamıyor.',
      joined: 'Katılım: {{day}}',
      invitedBy: 'davet eden: {{name}}',
      review: 'İncelenecek',
      reviewWhy:
        'Bu kullanıcıyı davet eden kişi artık mükellefe bakmıyor; daveti kendisi kullanmış olabilir. Yalnızca mükellefin kendi hesabıysa onaylayın.',
      keep: 'Onayla',
      kept: 'Kullanıcı onaylandı.',
      resetCode: 'Şifre sıfırlama kodu',
      resetCodeFor: '{{name}} için şifre sıfırlama kodu',
      removeLabel: 'Kaldır: {{name}}',
      removeTitle: '{{name}} kaldırılsın mı?',
      removeMessage:
        '{{client}} erişimi tüm cihazlarında hemen kapanır. Gönderdiği evrak kalır.',
      removed: 'Kullanıcı kaldırıldı.',
    },
    open: {
      anyAddress: 'Davet bağlantısı',
      waiting: 'Bekliyor, son gün {{day}}',
      expired: 'Süresi doldu',
      resend: 'Yeniden gönder',
      revoke: 'İptal et',
      revokeTitle: 'Bu davet iptal edilsin mi?',
      revokeMessage: 'Davetin kodu ve bağlantısı geçersiz olur.',
      revoked: 'Davet iptal edildi.',
    },
    many: {
      title: 'Mükellefleri davet et',
      intro:
        'Kullanıcısı ve geçerli daveti olmayan mükellefler işaretlendi. Birini yeniden davet ederseniz önceki bağlantısı geçersiz olur.',
      sendMail: 'Adresi olanlara e-posta gönder',
      noMail:
        'Bu sunucu e-posta göndermiyor; bağlantıları siz paylaşacaksınız.',
      submit_zero: 'Mükellef seçin',
      submit_other: '{{count}} mükellefi davet et',
      ready_other: '{{count}} davet hazır',
      counts: 'E-postayla gönderilen: {{mailed}} · Paylaşılacak: {{unmailed}}',
      keepThem:
        'Bağlantılar yalnızca şimdi gösterilir. Sonra paylaşmak için listeyi indirin.',
      sheet: 'Listeyi indir',
      fileName: 'Davetler.xlsx',
      mailed: 'E-postayla gönderildi',
      toShare: 'Paylaşılacak',
      leaveTitle: 'Bağlantıları almadan çıkılsın mı?',
      leaveMessage:
        'E-postayla gitmeyen bağlantılar bir daha gösterilemez; o mükellefleri yeniden davet etmeniz gerekir.',
      leave: 'Çık',
    },
  },
})
