import type { Mail } from '#/integrations/mail/mail'
import type { Requester } from './erasure-store'

export function deletionLetter(
  to: string,
  { language, reference }: Omit<Requester, 'email'>,
  office: string,
  officeClosed: boolean,
): Mail {
  const done = officeClosed
    ? {
        en: `${office} has closed its portal. Your login has been deleted, with all of the office's records and files.`,
        tr: `${office} portalını kapattı. Giriş hesabınız, ofisin tüm kayıtları ve dosyalarıyla birlikte silindi.`,
      }
    : {
        en: `As you asked, your login, profile, messages and notifications at ${office} have been deleted. Records that the law requires to be kept stay with the office, no longer linked to your login.`,
        tr: `Talebiniz üzerine ${office} nezdindeki giriş hesabınız, profiliniz, yazışmalarınız ve bildirimleriniz silindi. Yasa gereği saklanması gereken kayıtlar, hesabınızla bağı kaldırılarak ofiste kalır.`,
      }
  const words = {
    en: {
      subject: 'Your account has been deleted',
      text: `${done.en}\n\nReference: ${reference}`,
    },
    tr: {
      subject: 'Hesabınız silindi',
      text: `${done.tr}\n\nKayıt numarası: ${reference}`,
    },
  }
  return { ...words[language], to, fromName: office }
}
