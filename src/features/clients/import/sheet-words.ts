import { foldForSearch } from '@portal/domain/turkish-text'
import type { ImportField } from '@portal/contract/client-import'
import type { BookType, ClientKind } from '@portal/contract/enums'
import type { Phrase } from '@portal/contract/phrase'

/** What an export writes, and what else people write for the same thing. */
type Words = Phrase & { also: string }

export const columnWords: Record<ImportField, Words> = {
  name: {
    tr: 'Unvan',
    en: 'Name',
    also: 'ünvanı, uzun ad, uzun adı, uzun ünvan, ad soyad, adı soyadı, ad soyad ünvan, adı soyadı ünvanı, ünvan ad soyad, ünvanı adı soyadı, ad ünvan, adı ünvanı, ticaret ünvanı, ticari ünvan, firma, firma adı, firma ünvanı, şirket adı, şirket ünvanı, mükellef, mükellef adı, mükellef ünvanı, müşteri, müşteri adı, müşteri ünvanı, cari adı, cari ünvan, cari ünvanı, client, client name, company, company name, customer, customer name, full name, legal name',
  },
  first_name: { tr: 'Ad', en: 'First name', also: 'adı, isim, given name' },
  last_name: { tr: 'Soyad', en: 'Last name', also: 'soyadı, soyisim, surname' },
  kind: {
    tr: 'Türü',
    en: 'Type',
    also: 'tür, tip, tipi, mükellef türü, mükellef tipi, müşteri türü, firma türü, firma tipi, şirket türü, kişi türü, kind, client type',
  },
  tax_office: {
    tr: 'Vergi Dairesi',
    en: 'Tax office',
    also: 'vd, v dairesi, vergi d, vergi dairesi adı',
  },
  tax_no: {
    tr: 'Vergi No',
    en: 'Tax number',
    also: 'vkn, vn, v no, vergi numarası, vergi nosu, vergi kimlik no, vergi kimlik numarası, vkn tckn, tckn vkn, vkn tc, tc vkn, vergi tc no, tc vergi no, vergi no tc no, vergi no tckn, vergi no tc kimlik no, vergi tc kimlik no, tax no, tax id, tin',
  },
  national_id: {
    tr: 'T.C. Kimlik No',
    en: 'National ID',
    also: 'tckn, tc, tc no, tck no, tc kimlik, tc kimlik numarası, kimlik no, kimlik numarası, national id number, national id no',
  },
  nace_code: {
    tr: 'NACE Kodu',
    en: 'NACE code',
    also: 'nace, faaliyet kodu, ana faaliyet kodu, activity code',
  },
  book_type: {
    tr: 'Defter Türü',
    en: 'Bookkeeping type',
    also: 'defter, defter tipi, defter usulü, book type, books, bookkeeping',
  },
  phone: {
    tr: 'Telefon',
    en: 'Phone',
    also: 'tel, tel no, telefon no, telefon numarası, cep, cep tel, cep telefonu, iş telefonu, gsm, gsm no, phone number, telephone, mobile, contact phone',
  },
  email: {
    tr: 'E-posta',
    en: 'E-mail',
    also: 'e-posta adresi, mail, mail adresi, e-mail adresi, e-mail address, contact e-mail',
  },
  partners: {
    tr: 'Ortaklar',
    en: 'Partners',
    also: 'ortak, partner, shareholders',
  },
  managers: {
    tr: 'Yöneticiler',
    en: 'Managers',
    also: 'yönetici, müdür, müdürler, manager, directors',
  },
  notes: {
    tr: 'Ofis Notu',
    en: 'Office notes',
    also: 'not, notlar, açıklama, note, notes',
  },
  track_from: {
    tr: 'Takip Başlangıcı',
    en: 'Track from',
    also: 'takip başlangıç dönemi',
  },
  archived: { tr: 'Arşivde', en: 'Archived', also: 'arşiv' },
}

export const kindWords: Record<ClientKind, Words> = {
  person: {
    tr: 'Şahıs',
    en: 'Person',
    also: 'gerçek, gerçek kişi, kişi, şahıs firması, şahıs şirketi, şahıs işletmesi, bireysel, serbest meslek, individual, sole trader',
  },
  company: {
    tr: 'Şirket',
    en: 'Company',
    also: 'tüzel, tüzel kişi, kurum, kurumsal, firma, ltd, ltd şti, limited, limited şirket, limited şirketi, aş, anonim, anonim şirket, anonim şirketi, kooperatif, adi ortaklık, dernek, vakıf, corporate',
  },
}

export const bookWords: Record<BookType, Words> = {
  balance_sheet: {
    tr: 'Bilanço',
    en: 'Balance sheet',
    also: 'bilanço esası, bilanço usulü, 1 sınıf, birinci sınıf, e-defter',
  },
  business_account: {
    tr: 'İşletme hesabı',
    en: 'Business account',
    also: 'işletme, işletme defteri, işletme hesabı esası, 2 sınıf, ikinci sınıf',
  },
  simplified: { tr: 'Basit usul', en: 'Simplified', also: 'basit' },
  none: {
    tr: 'Defter yok',
    en: 'None',
    also: 'yok, deftersiz, defter tutmuyor, no books',
  },
}

export const answerWords: Record<'yes' | 'no', Words> = {
  yes: { tr: 'Evet', en: 'Yes', also: 'e, y, x, 1, true, doğru' },
  no: { tr: 'Hayır', en: 'No', also: 'h, n, 0, false, yanlış' },
}

/** Letters and digits alone, so that `T.C. KİMLİK NO` and `tc_kimlik_no` are one. */
export function bareWord(text: string): string {
  return foldForSearch(text).replace(/[^a-z\d]/g, '')
}

/** Finds what a cell means by any of its spellings, the API's own among them. */
export function meaningIn<TKey extends string>(
  words: Record<TKey, Words>,
): (cell: string) => TKey | undefined {
  const meanings = new Map(
    (Object.keys(words) as Array<TKey>).flatMap((key) => {
      const { tr, en, also } = words[key]
      return [key, tr, en, ...also.split(',')].map(
        (word) => [bareWord(word), key] as const,
      )
    }),
  )
  return (cell) => meanings.get(bareWord(cell))
}
