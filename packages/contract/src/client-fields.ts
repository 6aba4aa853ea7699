import { z } from 'zod'
import { dotNaceCode, isNaceCode } from '@portal/domain/nace'
import {
  isNationalId,
  isTaxNo,
  withoutSpaces,
} from '@portal/domain/tax-numbers'
import { bookTypes, clientKinds } from './enums'
import { email, period, text } from './fields'
import { says } from './issues'
import type { BookType, ClientKind } from './enums'
import type { Phrase } from './phrase'

export const officerRoles = ['partner', 'manager'] as const
export type OfficerRole = (typeof officerRoles)[number]

export const MAX_OFFICERS = 100
const SHARE_STEPS = 10_000

const line = (max: number): z.ZodString =>
  text(max).overwrite((value) =>
    value.replace(/[\s\p{Control}]+/gu, ' ').trim(),
  )

const code = z.string().overwrite(withoutSpaces)

/** A field that `null` or a blank string clears. */
function clearable<T extends z.ZodType>(
  schema: T,
): z.ZodType<z.output<T> | null, z.input<T> | null> {
  return z.preprocess(
    (value: z.input<T> | null) =>
      typeof value === 'string' && value.trim() === '' ? null : value,
    schema.nullable(),
  )
}

const share = z
  .union([z.number(), z.string()])
  .transform((value) => Number(String(value).replace(',', '.')))
  .refine(
    (value) => value >= 0 && value <= 100,
    says({
      en: 'a share is a number from 0 to 100',
      tr: 'pay 0 ile 100 arasında bir sayı olmalı',
    }),
  )
  .transform((value) => Math.round(value * SHARE_STEPS) / SHARE_STEPS)

export const officerInput = z.object({
  full_name: line(200).min(1),
  role: z.enum(officerRoles),
  share_pct: clearable(share).default(null),
})
export type OfficerValues = z.output<typeof officerInput>

export function totalShare(
  officers: Array<{ share_pct: number | null }>,
): number {
  const steps = officers.reduce(
    (total, { share_pct }) => total + (share_pct ?? 0) * SHARE_STEPS,
    0,
  )
  return Math.round(steps) / SHARE_STEPS
}

/** Each field's own rules. `numberFaults` has those that span fields. */
export const clientFields = z.object({
  name: line(300).min(1),
  kind: z.enum(clientKinds),
  tax_office: clearable(line(100)),
  tax_no: clearable(
    code.refine(
      isTaxNo,
      says({ en: 'tax number invalid', tr: 'vergi numarası geçersiz' }),
    ),
  ),
  national_id: clearable(
    code.refine(
      isNationalId,
      says({ en: 'national ID invalid', tr: 'T.C. kimlik numarası geçersiz' }),
    ),
  ),
  nace_code: clearable(
    code.overwrite(dotNaceCode).refine(
      isNaceCode,
      says({
        en: 'NACE code invalid (six digits, as in 47.11.01)',
        tr: 'NACE kodu geçersiz (47.11.01 gibi altı rakam olmalı)',
      }),
    ),
  ),
  book_type: z.enum(bookTypes),
  phone: clearable(
    line(60).refine(
      (value) => /\d/.test(value),
      says({ en: 'phone number invalid', tr: 'telefon numarası geçersiz' }),
    ),
  ),
  email: clearable(email),
  officers: z
    .array(officerInput)
    .max(MAX_OFFICERS)
    .refine(
      (officers) => !(totalShare(officers) > 100),
      says({
        en: 'shares total more than 100',
        tr: 'payların toplamı 100’ü aşıyor',
      }),
    ),
  notes: clearable(text(5000)).meta({ description: 'Seen by the office only' }),
  track_from: period,
  archived: z.boolean(),
})
export type ClientValues = z.output<typeof clientFields>

type Identity = Partial<Pick<ClientValues, 'kind' | 'tax_no' | 'national_id'>>

/** Where nothing says otherwise, a national ID makes a person. */
export function kindOf({ kind, national_id }: Identity): ClientKind {
  return kind ?? (national_id ? 'person' : 'company')
}

/** The books under which returns are tracked. */
export const usualBookType: Record<ClientKind, BookType> = {
  company: 'balance_sheet',
  person: 'business_account',
}

/** Whether a client has the numbers that its kind needs, by field. */
export function numberFaults(client: Identity): Record<string, Phrase> {
  if (kindOf(client) === 'person') {
    if (client.tax_no || client.national_id) return {}
    return {
      national_id: {
        en: 'a national ID or a tax number is needed',
        tr: 'T.C. kimlik numarası ya da vergi numarası gerekli',
      },
    }
  }
  if (!client.tax_no) {
    return {
      tax_no: {
        en: 'a company needs a tax number',
        tr: 'şirket için vergi numarası gerekli',
      },
    }
  }
  if (!client.national_id) return {}
  return {
    national_id: {
      en: 'a company has no national ID',
      tr: 'şirketin T.C. kimlik numarası olmaz',
    },
  }
}

export const newClient = clientFields
  .partial()
  .required({ name: true })
  .superRefine((client, context) => {
    for (const [field, phrase] of Object.entries(numberFaults(client))) {
      context.addIssue({ code: 'custom', ...says(phrase, [field]) })
    }
  })
export type NewClient = z.output<typeof newClient>

export const clientChanges = clientFields.partial().extend({
  version: z.int().optional().meta({
    description:
      'The version that was edited. If the client has changed since, the answer is 409 with `current`.',
  }),
})
export type ClientChanges = z.output<typeof clientChanges>
