import { View } from 'react-native'
import {
  MAX_OFFICERS,
  officerInput,
  officerRoles,
  totalShare,
} from '@portal/contract/client-fields'
import { Card, Section } from '@/components/data'
import {
  Button,
  Chips,
  Field,
  IconButton,
  Text,
  TextField,
} from '@/components/ui'
import { useRegisterText } from '../register-text'
import { useFieldWords } from '../use-field-words'
import { useFormText } from './form-text'
import type { ReactNode } from 'react'
import type { Form } from '@/lib/form'
import type { ClientFormValues } from './client-form-values'

type ClientForm = Form<ClientFormValues>

function OfficerCard({
  form,
  index,
}: {
  form: ClientForm
  index: number
}): ReactNode {
  const t = useFormText()
  const register = useRegisterText()
  const person = { number: index + 1 }
  const share = form.field(`officers[${index}].share_pct`)
  return (
    <Card className="gap-2 p-3">
      <View className="flex-row items-end gap-1">
        <TextField
          {...form.field(`officers[${index}].full_name`)}
          kind="name"
          label={t('officerName', person)}
          className="flex-1"
        />
        <IconButton
          icon="trash-outline"
          tone="quiet"
          label={t('removeOfficer', person)}
          className="mt-6 self-start"
          onPress={() =>
            form.set(
              'officers',
              form.values.officers.filter((_, other) => other !== index),
            )
          }
        />
      </View>
      <View className="flex-row flex-wrap items-start gap-2">
        <Chips
          {...form.field(`officers[${index}].role`)}
          hideLabel
          label={t('officerRole', person)}
          options={officerRoles.map((value) => ({
            value,
            label: register(`officerRole.${value}`),
          }))}
          className="grow"
        />
        <TextField
          {...share}
          hideLabel
          kind="decimal"
          label={t('officerShare', person)}
          placeholder={t('share')}
          trailing={
            <Text tone="quiet" className="pr-3">
              {t('percent')}
            </Text>
          }
          onBlur={() => form.validate([`officers[${index}].share_pct`])}
          className="w-28"
        />
      </View>
    </Card>
  )
}

export function OfficerFields({ form }: { form: ClientForm }): ReactNode {
  const t = useFormText()
  const register = useRegisterText()
  const { shareOf } = useFieldWords()
  const { value: officers, onChange, error } = form.field('officers')
  const total = totalShare(
    officers.map(({ share_pct }) => ({
      share_pct: officerInput.shape.share_pct.safeParse(share_pct).data ?? null,
    })),
  )
  const title = register('field.officers')
  return (
    <Section icon="people-outline" title={title}>
      {officers.length > 0 && (
        <Field
          hideLabel
          label={title}
          error={error}
          hint={
            total > 0 ? t('shareTotal', { share: shareOf(total) }) : undefined
          }
          className="gap-3"
        >
          {officers.map((_, index) => (
            <OfficerCard key={index} form={form} index={index} />
          ))}
        </Field>
      )}
      <Button
        variant="tinted"
        size="small"
        icon="add"
        label={t('addOfficer')}
        disabled={officers.length >= MAX_OFFICERS}
        className="self-start"
        onPress={() =>
          onChange([
            ...officers,
            { full_name: '', role: 'partner', share_pct: '' },
          ])
        }
      />
    </Section>
  )
}
