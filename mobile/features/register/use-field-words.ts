import { readablePhone } from '@portal/domain/phone'
import { useCommonText, useFormat, useLanguage } from '@/lib/i18n'
import { useRegisterText } from './register-text'
import type { Client, Officer } from '@portal/contract/clients'
import type { FormField } from './form/client-form-values'

interface FieldWords {
  /** A field's value as it is shown. Empty where it has none. */
  valueOf: (client: Client, field: FormField) => string
  shareOf: (share: number) => string
  /** "Partner · 40%" */
  standingOf: (officer: Officer) => string
}

export function useFieldWords(): FieldWords {
  const t = useRegisterText()
  const common = useCommonText()
  const format = useFormat()
  const language = useLanguage()

  const shareOf = (share: number): string =>
    t('share', {
      share: share.toLocaleString(language, { maximumFractionDigits: 4 }),
    })

  function standingOf({ role, share_pct }: Officer): string {
    const name = t(`officerRole.${role}`)
    return share_pct === null ? name : `${name} · ${shareOf(share_pct)}`
  }

  function valueOf(client: Client, field: FormField): string {
    switch (field) {
      case 'kind':
        return common(`clientKind.${client.kind}`)
      case 'book_type':
        return common(`bookType.${client.book_type}`)
      case 'track_from':
        return format.period(client.track_from)
      case 'phone':
        return readablePhone(client.phone ?? '')
      case 'officers':
        return client.officers
          .map((officer) => `${officer.full_name} (${standingOf(officer)})`)
          .join(', ')
      default:
        return client[field] ?? ''
    }
  }

  return { valueOf, shareOf, standingOf }
}
