import { INVITE_DAYS } from '@portal/contract/invites'
import type { IssuedCode } from '@portal/contract/invites'
import type { Mail } from '#/integrations/mail/mail'
import type { Host } from './invite-store'

export function inviteLetter(
  to: string,
  { name, code, link, expires_at }: IssuedCode & { name: string },
  { office_name, language }: Host,
): Mail {
  const words = {
    en: {
      subject: `${office_name} has invited you`,
      text: `Dear ${name},\n\n${office_name} has invited you to its portal for papers, tax returns and appointments. Open this link to join:\n\n${link}\n\nOr enter this invite code in the app: ${code}\n\nThe invite works once, within ${INVITE_DAYS} days.`,
    },
    tr: {
      subject: `${office_name} sizi davet ediyor`,
      text: `Sayın ${name},\n\n${office_name} sizi evrak, beyanname ve randevu portalına davet ediyor. Katılmak için bu bağlantıyı açın:\n\n${link}\n\nYa da uygulamaya şu davet kodunu yazın: ${code}\n\nDavet ${INVITE_DAYS} gün içinde, bir kez kullanılabilir.`,
    },
  }
  return {
    ...words[language],
    to,
    fromName: office_name,
    expiresAt: new Date(expires_at),
  }
}
