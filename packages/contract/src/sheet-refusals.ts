import { refusal } from './refusal'

export const emptySheet = refusal(422, 'empty_sheet', {
  en: 'The file has no rows.',
  tr: 'Dosyada hiç satır yok.',
})

export const oldWorkbook = refusal(415, 'old_workbook', {
  en: 'This is an old .xls file, or one locked with a password. Open it in Excel and save it as .xlsx without a password.',
  tr: 'Bu eski bir .xls dosyası ya da parolayla kilitli. Excel’de açıp parolasız olarak .xlsx biçiminde kaydedin.',
})

export const notASheet = refusal(415, 'not_a_sheet', {
  en: 'This is not an xlsx or CSV file. Open it in Excel and save it as .xlsx.',
  tr: 'Bu bir xlsx ya da CSV dosyası değil. Excel’de açıp .xlsx biçiminde kaydedin.',
})

export const damagedWorkbook = refusal(422, 'damaged_workbook', {
  en: 'The workbook is damaged and cannot be read. Open it in Excel and save it again.',
  tr: 'Çalışma kitabı bozuk, okunamıyor. Excel’de açıp yeniden kaydedin.',
})

export const unreadableLetters = refusal(422, 'unreadable_letters', {
  en: 'Some letters in the file cannot be read. Save it as .xlsx or as CSV UTF-8.',
  tr: 'Dosyadaki bazı harfler okunamıyor. Dosyayı .xlsx ya da CSV UTF-8 olarak kaydedin.',
})

export const unclosedQuote = refusal(422, 'unclosed_quote', (row: number) => ({
  en: `Row ${row} opens a quotation mark that is never closed.`,
  tr: `${row}. satırda açılan tırnak işareti kapatılmamış.`,
}))

export const tooManyRows = refusal(413, 'too_many_rows', {
  en: 'The sheet has more than 20,000 rows. Split it into smaller files.',
  tr: 'Sayfada 20.000’den fazla satır var. Daha küçük dosyalara bölün.',
})

export const tooManyColumns = refusal(413, 'too_many_columns', {
  en: 'The sheet has more than 256 columns. Delete those that are not needed.',
  tr: 'Sayfada 256’dan fazla sütun var. Gerekmeyenleri silin.',
})

export const rowTooLong = refusal(413, 'row_too_long', (row: number) => ({
  en: `Row ${row} holds more than 32,767 characters. Check it for a quotation mark that is never closed.`,
  tr: `${row}. satırda 32.767’den fazla karakter var. Kapatılmamış bir tırnak işareti olup olmadığına bakın.`,
}))

export const sheetTooHeavy = refusal(413, 'sheet_too_heavy', {
  en: 'The file takes too much time or memory to read. Copy the list into a new workbook.',
  tr: 'Dosyayı okumak çok fazla zaman ya da bellek gerektiriyor. Listeyi yeni bir çalışma kitabına kopyalayın.',
})

export const unpacksTooLarge = refusal(413, 'unpacks_too_large', {
  en: 'The workbook unpacks to more than 100 MB. Copy the list into a new workbook.',
  tr: 'Çalışma kitabı açıldığında 100 MB’ı aşıyor. Listeyi yeni bir çalışma kitabına kopyalayın.',
})
