import { writeDay } from '@portal/domain/day-text'
import type { NotificationKind, Role } from './enums'
import type { Phrase } from './phrase'

export interface Headlined {
  kind: NotificationKind
  client_name: string | null
  count: number
  detail?: Record<string, string> | null
}

type Wording = (count: number, detail: Headlined['detail']) => Phrase

const some = (count: number, one: string, many: string): string =>
  count === 1 ? one : `${count} ${many}`

/** What the office is told that a client did. Each follows the client's name. */
const deeds = {
  upload: (count) => ({
    en: `sent ${some(count, 'a document', 'documents')}`,
    tr: `${count} evrak gönderdi`,
  }),
  request_answer: (count) => ({
    en: `has no more to send for ${some(count, 'a request', 'requests')}`,
    tr: `${count} talep için başka evrakı olmadığını bildirdi`,
  }),
  appointment_request: (count) => ({
    en: `asked for ${some(count, 'an appointment', 'appointments')}`,
    tr: `${some(count, 'randevu', 'randevu')} istedi`,
  }),
  appointment_withdrawal: (count) => ({
    en: `cancelled ${some(count, 'an appointment', 'appointments')}`,
    tr: `${some(count, 'randevusunu', 'randevusunu')} iptal etti`,
  }),
  client_joined: () => ({ en: 'joined the app', tr: 'uygulamaya katıldı' }),
  login_review: () => ({
    en: 'has a login that needs your review',
    tr: 'giriş hesabı incelemenizi bekliyor',
  }),
} satisfies Partial<Record<NotificationKind, Wording>>
type Deed = keyof typeof deeds

const sentences: Record<Exclude<NotificationKind, Deed>, Wording> = {
  document_request: (count) => ({
    en: `Your advisor sent ${some(count, 'a document request', 'document requests')}`,
    tr: `Mali müşaviriniz sizden evrak istiyor${count > 1 ? ` (${count} talep)` : ''}`,
  }),
  request_reopened: (count) => ({
    en: `Your advisor reopened ${some(count, 'a document request', 'document requests')}`,
    tr: `Mali müşaviriniz ${some(count, 'bir evrak talebini', 'evrak talebini')} yeniden açtı`,
  }),
  rejection: (count) => ({
    en: `Please send ${some(count, 'a document', 'documents')} again`,
    tr: `${some(count, 'Bir evrakı', 'evrakı')} yeniden göndermeniz gerekiyor`,
  }),
  reminder: () => ({
    en: 'Reminder: your advisor is waiting for your papers',
    tr: 'Hatırlatma: mali müşaviriniz evrakınızı bekliyor',
  }),
  return_filed: (count) => ({
    en: `Your advisor filed ${some(count, 'a tax return', 'tax returns')}`,
    tr: `${some(count, 'Beyannameniz', 'beyannameniz')} verildi`,
  }),
  appointment_decision(count, detail) {
    if (count > 1 || !detail) {
      return {
        en: 'There is news about your appointments',
        tr: 'Randevularınızla ilgili gelişme var',
      }
    }
    return detail.status === 'approved'
      ? { en: 'Your appointment is approved', tr: 'Randevunuz onaylandı' }
      : { en: 'Your appointment is cancelled', tr: 'Randevunuz iptal edildi' }
  },
  deletion_request: (count) => ({
    en: `You have ${some(count, 'an account deletion request', 'account deletion requests')}`,
    tr: `${count} hesap silme talebi var`,
  }),
  office_closing(_, detail) {
    if (!detail?.due_date) {
      return {
        en: 'The office is not closing after all',
        tr: 'Ofisin kapatılmasından vazgeçildi',
      }
    }
    const day = writeDay(detail.due_date)
    return {
      en: `The office closes on ${day}: download your documents`,
      tr: `Ofis ${day} tarihinde kapanıyor: evraklarınızı indirin`,
    }
  },
}

const isDeed = (kind: NotificationKind): kind is Deed => kind in deeds

/** What a client did, without their name. Undefined for other news. */
export function deedOf(
  { kind, count }: Headlined,
  reader: Role,
): Phrase | undefined {
  return reader !== 'client' && isDeed(kind) ? deeds[kind](count) : undefined
}

/** The one line for list, toast and mail. It names no document or amount. */
export function headlineOf(news: Headlined, reader: Role): Phrase {
  const { kind, client_name, count, detail } = news
  if (!isDeed(kind)) return sentences[kind](count, detail)
  if (reader === 'client') {
    return {
      en: `Your advisor added ${some(count, 'a document', 'documents')}`,
      tr: `Mali müşaviriniz ${some(count, 'yeni bir evrak', 'yeni evrak')} ekledi`,
    }
  }
  const { en, tr } = deeds[kind](count)
  return {
    en: `${client_name ?? 'A client'} ${en}`,
    tr: `${client_name ?? 'Bir mükellef'} ${tr}`,
  }
}
