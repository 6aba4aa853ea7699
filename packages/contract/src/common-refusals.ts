import { refusal } from './refusal'

export const unauthorized = refusal(401, 'unauthorized', {
  en: 'Please sign in again.',
  tr: 'Lütfen yeniden giriş yapın.',
})

/** The one answer for a foreign id, an unknown id and a wrong role. */
export const forbidden = refusal(403, 'forbidden', {
  en: 'You do not have access to this.',
  tr: 'Buna erişim yetkiniz yok.',
})

export const noSuchRoute = refusal(404, 'not_found', {
  en: 'There is nothing at this address.',
  tr: 'Bu adreste bir şey yok.',
})

export const changedMeanwhile = refusal(409, 'changed_meanwhile', {
  en: 'Someone else changed this meanwhile. Check the current state and try again.',
  tr: 'Bu kayıt siz bakarken değişti. Güncel durumu kontrol edip yeniden deneyin.',
})

export const bodyTooLarge = refusal(413, 'too_large', {
  en: 'The request is too large.',
  tr: 'İstek çok büyük.',
})

export const tooHeavy = refusal(413, 'too_heavy', {
  en: 'This takes more time or memory than the server allows. Try again with a smaller file or fewer rows.',
  tr: 'Bu işlem için sunucunun süresi ya da belleği yetmedi. Daha küçük bir dosyayla ya da daha az satırla yeniden deneyin.',
})

export const wrongBodyType = refusal(415, 'unsupported_media_type', {
  en: 'This call does not take that content type.',
  tr: 'Bu işlem bu içerik türünü kabul etmiyor.',
})

export const unreadableRequest = refusal(422, 'unreadable', {
  en: 'The request could not be read: its address, JSON or form data is malformed.',
  tr: 'İstek okunamadı: adresi, JSON içeriği ya da form verisi bozuk.',
})

export const badCursor = refusal(422, 'bad_cursor', {
  en: 'The cursor is invalid. Start again from the first page.',
  tr: 'Sayfa imleci geçersiz. İlk sayfadan yeniden başlayın.',
})

export const tooOften = refusal(429, 'too_often', {
  en: 'Too many attempts. Please wait a little and try again.',
  tr: 'Çok fazla deneme yapıldı. Biraz bekleyip yeniden deneyin.',
})

export const serverFault = refusal(500, 'server_fault', {
  en: 'Something went wrong on the server. Please try again.',
  tr: 'Sunucuda bir sorun oluştu. Lütfen yeniden deneyin.',
})

export const unavailable = refusal(503, 'unavailable', {
  en: 'The server cannot do this right now. Please try again shortly.',
  tr: 'Sunucu şu anda bu işlemi yapamıyor. Lütfen birazdan yeniden deneyin.',
})
