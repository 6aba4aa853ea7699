import type { NotificationKind, Role } from './enums'
import type { Phrase } from './phrase'

export interface Headlined {
  kind: NotificationKind
  client_name: string | null
  count: number
}

type Wording = (client: Phrase, count: number, role: Role) => Phrase

const some = (count: number, one: string, many: string): string =>
  count === 1 ? one : `${count} ${many}`

const wordings: Record<NotificationKind, Wording> = {
  upload: (client, count, role) =>
    role === 'client'
      ? {
          en: `Your advisor added ${some(count, 'a document', 'documents')}`,
          tr: `Mali müşaviriniz ${count} evrak ekledi`,
        }
      : {
          en: `${client.en} sent ${some(count, 'a document', 'documents')}`,
          tr: `${client.tr} ${count} evrak gönderdi`,
        },
  request_answer: (client, count) => ({
    en: `${client.en} has no more to send for ${some(count, 'a request', 'requests')}`,
    tr: `${client.tr} ${count} talep için başka evrakı olmadığını bildirdi`,
  }),
  document_request: (_, count) => ({
    en: `Your advisor sent ${some(count, 'a document request', 'document requests')}`,
    tr: `Mali müşaviriniz ${count} evrak talebi gönderdi`,
  }),
  request_reopened: (_, count) => ({
    en: `Your advisor reopened ${some(count, 'a document request', 'document requests')}`,
    tr: `Mali müşaviriniz ${count} evrak talebini yeniden açtı`,
  }),
  rejection: (_, count) => ({
    en: `Please send ${some(count, 'a document', 'documents')} again`,
    tr: `${count} evrakı yeniden göndermeniz gerekiyor`,
  }),
  reminder: () => ({
    en: 'Reminder: your advisor is waiting for your papers',
    tr: 'Hatırlatma: mali müşaviriniz evrakınızı bekliyor',
  }),
  return_filed: (_, count) => ({
    en: `Your advisor filed ${some(count, 'a tax return', 'tax returns')}`,
    tr: count === 1 ? 'Beyannameniz verildi' : `${count} beyannameniz verildi`,
  }),
  appointment_request: (client, count) => ({
    en: `${client.en} asked for ${some(count, 'an appointment', 'appointments')}`,
    tr: `${client.tr} ${count === 1 ? '' : `${count} `}randevu istedi`,
  }),
  appointment_decision: () => ({
    en: 'The office has answered your appointment request',
    tr: 'Randevu talebiniz yanıtlandı',
  }),
  appointment_withdrawal: (client) => ({
    en: `${client.en} cancelled an appointment`,
    tr: `${client.tr} randevusunu iptal etti`,
  }),
  client_joined: (client) => ({
    en: `${client.en} joined the app`,
    tr: `${client.tr} uygulamaya katıldı`,
  }),
  login_review: (client) => ({
    en: `A login of ${client.en} needs your review`,
    tr: `${client.tr} için bir giriş hesabı incelemenizi bekliyor`,
  }),
  deletion_request: (_, count) => ({
    en: `You have ${some(count, 'an account deletion request', 'account deletion requests')}`,
    tr: `${count} hesap silme talebi var`,
  }),
}

const unnamed: Phrase = { en: 'A client', tr: 'Bir mükellef' }

/** The one line for list, toast and mail. It names no document or amount. */
export function headlineOf(
  { kind, client_name, count }: Headlined,
  reader: Role,
): Phrase {
  const client = client_name ? { en: client_name, tr: client_name } : unnamed
  return wordings[kind](client, count, reader)
}
