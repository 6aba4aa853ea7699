import { router } from 'expo-router'
import { Grid, Tile } from '@/components/data'
import { today, useFormat } from '@/lib/i18n'
import { comingPayments } from '../returns/coming-payments'
import { useLatestReturns } from '../returns/latest-returns'
import { useClientHomeText } from './client-home-text'
import { useWantedPapers } from './wanted-papers'
import type { ReactNode } from 'react'

const NO_FIGURE = '—'
/** Keeps a tile's height while it loads, so that no button below it moves. */
const NO_HINT = '\u00a0'
/** A longer amount does not fit in half of a phone's width. */
const HALF_WIDTH_CHARACTERS = 11

function WantedTile(): ReactNode {
  const t = useClientHomeText()
  const format = useFormat()
  const { data, items, hasMore } = useWantedPapers()
  const late = items.filter(({ overdue }) => overdue).length
  const [due] = items.flatMap(({ due_date }) => due_date ?? []).sort()
  const hint =
    late > 0
      ? t('glance.late', { count: late })
      : due
        ? t('glance.due', { day: format.relativeDay(due) })
        : t(items.length > 0 ? 'glance.noDueDate' : 'glance.allSent')
  return (
    <Tile
      icon="paper-plane-outline"
      tone={late > 0 ? 'bad' : data?.length === 0 ? 'good' : 'brand'}
      label={t('glance.wanted')}
      value={data ? `${items.length}${hasMore ? '+' : ''}` : NO_FIGURE}
      hint={data ? hint : NO_HINT}
      onPress={() => router.navigate('/client/requests')}
    />
  )
}

/** What a client opens the app to learn: what to send, and what to pay. */
export function AtAGlance(): ReactNode {
  const t = useClientHomeText()
  const format = useFormat()
  const { data } = useLatestReturns()
  const { count, total, firstDay } = comingPayments(data?.items ?? [], today())
  const amount = count > 0 ? format.money(total) : NO_FIGURE
  const hint = firstDay
    ? t('glance.payBy', { count, day: format.relativeDay(firstDay) })
    : t('glance.noPayment')
  return (
    <Grid
      columns={amount.length > HALF_WIDTH_CHARACTERS ? 1 : 2}
      wideColumns={2}
    >
      <WantedTile />
      <Tile
        icon="wallet-outline"
        tone={count > 0 ? 'waiting' : 'quiet'}
        label={t('glance.toPay')}
        value={amount}
        hint={data ? hint : NO_HINT}
        onPress={() => router.navigate('/client/returns')}
      />
    </Grid>
  )
}
