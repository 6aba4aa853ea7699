import { refusal } from './refusal'
import type { PreviewState } from './documents'

export const wrongFileKind = refusal(415, 'file_kind', (name: string) => ({
  en: `“${name}” is not a JPEG, PNG, HEIC or PDF file.`,
  tr: `“${name}” JPEG, PNG, HEIC ya da PDF dosyası değil.`,
}))

export const storageFull = refusal(413, 'storage_full', {
  en: "The office's storage is full. The office must make room before more files can be sent.",
  tr: 'Ofisin depolama alanı doldu. Yeni dosya gönderilebilmesi için ofisin yer açması gerekiyor.',
})

export const clientNeeded = refusal(422, 'client_needed', {
  en: 'Choose the client (client_id).',
  tr: 'Mükellefi seçin.',
})

export const requestOfAnotherClient = refusal(422, 'request_mismatch', {
  en: 'This request was sent to another client.',
  tr: 'Bu talep başka bir mükellefe gönderilmiş.',
})

export const alreadySeen = refusal(409, 'already_seen', {
  en: 'The office already has this file, so it cannot be withdrawn. Ask the office to delete it.',
  tr: 'Ofis bu dosyayı gördüğü için geri çekilemez. Silinmesini ofisten isteyebilirsiniz.',
})

export const inTrash = refusal(409, 'in_trash', {
  en: 'This file is in the trash. Restore it first.',
  tr: 'Bu dosya çöp kutusunda. Önce geri yükleyin.',
})

export const belongsToReturn = refusal(409, 'belongs_to_return', {
  en: 'This file is attached to a return. Change it from the return table.',
  tr: 'Bu dosya bir beyannameye ekli. Beyanname tablosundan değiştirin.',
})

export const noPreview = refusal(404, 'no_preview', (why: PreviewState) =>
  why === 'locked'
    ? {
        en: 'This PDF is locked with a password, so it has no preview.',
        tr: 'Bu PDF parolayla korunduğu için önizlemesi yok.',
      }
    : {
        en: 'This file is stored, but could not be read for a preview.',
        tr: 'Dosya saklandı ancak okunamadığı için önizlemesi yok.',
      },
)

export const fileLost = refusal(410, 'file_lost', {
  en: "This file is missing from the server's storage. The office can restore it from a backup.",
  tr: 'Bu dosya sunucunun deposunda bulunamadı. Ofis dosyayı yedekten geri yükleyebilir.',
})
