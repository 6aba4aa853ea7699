import { openURL } from 'expo-linking'
import { dialablePhone } from '@portal/domain/phone'
import { Card, LabelValue, Section } from '@/components/data'
import { Icon, Text, Touchable } from '@/components/ui'
import { copyText } from '@/lib/device/clipboard'
import { toast } from '@/lib/feedback'
import { useRegisterText } from './register-text'
import { useFieldWords } from './use-field-words'
import type { ReactNode } from 'react'
import type { Client } from '@portal/contract/clients'
import type { IconName } from '@/components/ui'
import type { FormField } from './form/client-form-values'

interface ValueAction {
  icon: IconName
  label: string
  run: () => Promise<unknown>
}

function TappableValue({
  text,
  action,
}: {
  text: string
  action: ValueAction
}): ReactNode {
  return (
    <Touchable
      aria-label={action.label}
      onPress={() => action.run().catch(toast.error)}
      className="-my-3 min-h-11 shrink flex-row items-center gap-2 py-3"
    >
      <Text variant="strong" tone="brand" className="min-w-0 shrink text-right">
        {text}
      </Text>
      <Icon name={action.icon} size={16} tone="brand" />
    </Touchable>
  )
}

export function ClientInfo({ client }: { client: Client }): ReactNode {
  const t = useRegisterText()
  const { valueOf, standingOf } = useFieldWords()

  function actionOn(
    field: FormField,
    label: string,
    value: string,
  ): ValueAction | undefined {
    switch (field) {
      case 'tax_no':
      case 'national_id':
        return {
          icon: 'copy-outline',
          label: t('copy', { label, value }),
          run: () => copyText(value),
        }
      case 'phone':
        return {
          icon: 'call-outline',
          label: t('call', { value }),
          run: () => openURL(`tel:${dialablePhone(value)}`),
        }
      case 'email':
        return {
          icon: 'mail-outline',
          label: t('write', { value }),
          run: () => openURL(`mailto:${value}`),
        }
      default:
        return undefined
    }
  }

  function lineOf(field: FormField): ReactNode {
    const label = t(`field.${field}`)
    const text = valueOf(client, field)
    const action = text && actionOn(field, label, text)
    return (
      <LabelValue
        label={label}
        value={action ? <TappableValue text={text} action={action} /> : text}
      />
    )
  }

  return (
    <>
      <Section icon="document-text-outline" title={t('taxDetails')}>
        <Card className="gap-6">
          <LabelValue
            label={t(client.kind === 'person' ? 'personName' : 'field.name')}
            value={client.name}
          />
          {client.national_id && lineOf('national_id')}
          {client.tax_no && lineOf('tax_no')}
          {lineOf('tax_office')}
          {lineOf('nace_code')}
          {lineOf('book_type')}
          {lineOf('track_from')}
        </Card>
      </Section>
      <Section icon="call-outline" title={t('contact')}>
        <Card className="gap-6">
          {lineOf('phone')}
          {lineOf('email')}
        </Card>
      </Section>
      {client.officers.length > 0 && (
        <Section icon="people-outline" title={t('field.officers')}>
          <Card className="gap-6">
            {client.officers.map((officer) => (
              <LabelValue
                key={officer.id}
                label={standingOf(officer)}
                value={officer.full_name}
              />
            ))}
          </Card>
        </Section>
      )}
      {client.notes && (
        <Section
          icon="lock-closed-outline"
          title={t('field.notes')}
          hint={t('notesHint')}
        >
          <Card>
            <Text selectable>{client.notes}</Text>
          </Card>
        </Section>
      )}
    </>
  )
}
