import { View } from 'react-native'
import { listTaxOffices } from '@portal/contract/clients'
import { foldForSearch } from '@portal/domain/turkish-text'
import { Chip, TextField } from '@/components/ui'
import { useRead } from '@/lib/api'
import { useRegisterText } from '../register-text'
import type { ReactNode } from 'react'
import type { FieldBinding } from '@/lib/form'

const SUGGESTIONS = 3

export function TaxOfficeField(field: FieldBinding<string>): ReactNode {
  const t = useRegisterText()
  const used = useRead(listTaxOffices, {}).data?.names ?? []
  const typed = foldForSearch(field.value)
  const suggestions = used.includes(field.value)
    ? []
    : used
        .filter((name) => foldForSearch(name).includes(typed))
        .slice(0, SUGGESTIONS)
  return (
    <View className="gap-1">
      <TextField
        {...field}
        kind="name"
        optional
        label={t('field.tax_office')}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map((name) => (
          <Chip key={name} label={name} onPress={() => field.onChange(name)} />
        ))}
      </View>
    </View>
  )
}
