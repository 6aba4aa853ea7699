import { refusal } from './refusal'

export const wrongCredentials = refusal(401, 'wrong_credentials', {
  en: 'The e-mail address or the password is wrong.',
  tr: 'E-posta adresi ya da şifre yanlış.',
})

export const wrongCode = refusal(401, 'wrong_code', {
  en: 'The code is wrong, used or expired. Check it, or ask for a new one.',
  tr: 'Kod yanlış, kullanılmış ya da süresi dolmuş. Kodu kontrol edin veya yenisini isteyin.',
})

export const accountClosed = refusal(401, 'account_closed', {
  en: "This account has been deactivated. Ask the office's owner.",
  tr: 'Bu hesap kapatılmış. Lütfen ofis sahibiyle görüşün.',
})

export const setupCodeNeeded = refusal(403, 'setup_code_needed', {
  en: 'Registering takes an unused set-up code, which the server prints when it starts.',
  tr: 'Kayıt için kullanılmamış bir kurulum kodu gerekir. Sunucu bu kodu açılırken ekrana yazar.',
})

export const addressTaken = refusal(409, 'address_taken', {
  en: 'This e-mail address already has a login. Sign in instead.',
  tr: 'Bu e-posta adresiyle bir hesap zaten var. Giriş yapmayı deneyin.',
})

/** One answer for a wrong password, another office's login and another role's. */
export const cannotJoinLogin = refusal(409, 'cannot_join_login', {
  en: 'This address already has a login. If it is your client login at this office, enter its current password. Otherwise the invite needs another address.',
  tr: 'Bu adresle bir hesap zaten var. Bu ofisteki mükellef hesabınızsa mevcut şifresini yazın. Değilse davet için başka bir adres gerekir.',
})

export const inviteInvalid = refusal(422, 'invite_invalid', {
  en: 'This invite is wrong, used or expired. Check the code, or ask the office for a new one.',
  tr: 'Bu davet hatalı, kullanılmış ya da süresi dolmuş. Kodu kontrol edin veya ofisten yeni davet isteyin.',
})
