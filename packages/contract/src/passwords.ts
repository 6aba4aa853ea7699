import { z } from 'zod'
import { refusal } from './refusal'

export const MIN_PASSWORD_LENGTH = 8

export const newPassword = z.string().min(MIN_PASSWORD_LENGTH).max(128)
export const knownPassword = z.string().min(1).max(128)

/** Not a 401, which would sign the caller out over a typing slip. */
export const wrongPassword = refusal(422, 'wrong_password', {
  en: 'This is not your current password.',
  tr: 'Mevcut şifreniz bu değil.',
})
