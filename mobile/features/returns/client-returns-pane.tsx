import { useState } from 'react'
import { View } from 'react-native'
import { Row } from '@/components/data'
import { dotted, useFormat } from '@/lib/i18n'
import { CellSheet } from './cell/cell-sheet'
import { ReturnsByYear } from './returns-by-year'

import { ObligationsSection } from './rules/obligations-section'
import { StandingBadge, useDateLine } from './standing'
import { useReturnNames } from './use-return-names'
import type { ReactNode } from 'react'
import type { NamedCell } from '@portal/contract/returns'

/** The Returns tab of a client's detail, for the office. */
export function ClientReturnsPane({
  clientId,
}: {
  clientId: string
}): ReactNode {
  const format = useFormat()
  const names = useReturnNames()
  const dateLine = useDateLine()
  const [opened, setOpened] = useState<NamedCell>()
  return (
    <View className="gap-6">
      <ObligationsSection clientId={clientId} />
      <ReturnsByYear
        clientId={clientId}

        renderCell={(cell) => (
          <Row
            title={names.title(cell)}
            subtitle={dotted(
              dateLine(cell),
              cell.amount && format.money(cell.amount),
            )}
            value={<StandingBadge cell={cell} />}
            onPress={() => setOpened(cell)}
          />
        )}
      />
      {opened && (
        <CellSheet cell={opened} onClose={() => setOpened(undefined)} />
      )}
    </View>
  )
}
