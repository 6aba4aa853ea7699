import { useRegisterText } from '../register-text'
import { useImportText } from './import-text'
import type { ImportField } from '@portal/contract/client-import'

export function useImportFieldName(): (field: ImportField) => string {
  const t = useImportText()
  const register = useRegisterText()
  return (field) => {
    switch (field) {
      case 'first_name':
      case 'last_name':
      case 'partners':
      case 'managers':
      case 'archived':
        return t(`field.${field}`)
      default:
        return register(`field.${field}`)
    }
  }
}
