import { addMinutes } from 'date-fns/addMinutes'
import { MAILED_CODE_MINUTES as MINUTES } from '@portal/contract/auth'
import type { Language } from '@portal/contract/phrase'
import type { Mail } from '#/integrations/mail/mail'

export function codeLetter(
  code: string,
  { email, language }: { email: string; language: Language },
  now: Date,
): Mail {
  const words = {
    en: {
      subject: 'Your sign-in code',
      text: `Your code: ${code}\n\nIt signs you in or sets a new password, once, within ${MINUTES} minutes. Give it to nobody, not even your office.\n\nIf you did not ask for it, you need do nothing.`,
    },
    tr: {
      subject: 'Giriş kodunuz',
      text: `Kodunuz: ${code}\n\nBu kodla ${MINUTES} dakika içinde, bir kez giriş yapabilir ya da yeni şifre belirleyebilirsiniz. Kodu ofisiniz dahil kimseyle paylaşmayın.\n\nKodu siz istemediyseniz bir şey yapmanız gerekmez.`,
    },
  }
  return { ...words[language], to: email, expiresAt: addMinutes(now, MINUTES) }
}
