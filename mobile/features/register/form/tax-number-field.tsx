import { View } from 'react-native'
import {
  isNationalId,
  isTaxNo,
  withoutSpaces,
} from '@portal/domain/tax-numbers'
import { Icon, TextField } from '@/components/ui'
import { useRegisterText } from '../register-text'
import { useFormText } from './form-text'
import type { ReactNode } from 'react'
import type { Form } from '@/lib/form'
import type { ClientFormValues } from './client-form-values'

const rules = {
  tax_no: { length: 10, isValid: isTaxNo },
  national_id: { length: 11, isValid: isNationalId },
}

interface TaxNumberFieldProps {
  form: Form<ClientFormValues>
  name: keyof typeof rules
  optional?: boolean
}

/** Judged as soon as its last digit is typed. */
export function TaxNumberField({
  form,
  name,
  optional,
}: TaxNumberFieldProps): ReactNode {
  const t = useFormText()
  const register = useRegisterText()
  const { length, isValid } = rules[name]
  const field = form.field(name)
  const valid = isValid(field.value) && !field.error
  return (
    <TextField
      {...field}
      kind="digits"
      label={register(`field.${name}`)}
      optional={optional}
      hint={valid ? t('valid') : t('digits', { count: length })}
      onChange={(text) => {
        const number = withoutSpaces(text)
        field.onChange(number)
        if (number.length >= length) form.validate([name])
      }}
      trailing={
        valid && (
          <View className="pr-3">
            <Icon name="checkmark-circle" tone="good" />
          </View>
        )
      }
    />
  )
}
