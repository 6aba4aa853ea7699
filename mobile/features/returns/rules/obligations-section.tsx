import { useState } from 'react'
import { getObligations } from '@portal/contract/return-rules'
import {
  Card,
  EmptyState,
  LabelValue,
  QueryState,
  Section,
} from '@/components/data'
import { Button } from '@/components/ui'
import { useRead } from '@/lib/api'
import { useCommonText, useFormat } from '@/lib/i18n'
import { useReturnNames } from '../use-return-names'
import { ObligationsSheet } from './obligations-sheet'
import { useRulesText } from './rules-text'
import type { ReactNode } from 'react'
import type { Obligation } from '@portal/domain/return-periods'

export function ObligationsSection({
  clientId,
}: {
  clientId: string
}): ReactNode {
  const t = useRulesText()
  const common = useCommonText()
  const format = useFormat()
  const names = useReturnNames()
  const obligations = useRead(getObligations, { params: { id: clientId } })
  const [editing, setEditing] = useState(false)

  const describe = ({ frequency, starts, ends }: Obligation): string =>
    [
      t(`frequency.${frequency}`),
      starts && t('from', { period: format.period(starts) }),
      ends && t('until', { period: format.period(ends) }),
    ]
      .filter(Boolean)
      .join(', ')

  return (
    <Section
      title={t('obligations')}
      icon="list-outline"
      action={
        obligations.data && (
          <Button
            variant="ghost"
            size="small"
            label={common('edit')}
            accessibilityLabel={t('editObligations')}
            onPress={() => setEditing(true)}
          />
        )
      }
    >
      <QueryState query={obligations}>
        {(current) => (
          <>
            {current.items.length === 0 ? (
              <EmptyState
                message={t('noObligations')}
                action={{
                  label: t('addObligation'),
                  icon: 'add',
                  onPress: () => setEditing(true),
                }}
              />
            ) : (
              <Card>
                {current.items.map((item) => (
                  <LabelValue
                    key={`${item.type} ${item.starts}`}
                    label={names.type(item.type)}
                    value={describe(item)}
                  />
                ))}
              </Card>
            )}
            {editing && (
              <ObligationsSheet
                clientId={clientId}
                current={current}
                onClose={() => setEditing(false)}
              />
            )}
          </>
        )}
      </QueryState>
    </Section>
  )
}
