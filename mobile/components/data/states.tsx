import { errorMessage, useCommonText } from '@/lib/i18n'
import { isRefused } from '@/lib/session/query-cache'
import { Box } from '../elements'
import { Button } from '../ui/button'
import { Icon } from '../ui/icon'
import { Text } from '../ui/text'
import type { ReactNode } from 'react'
import type { Read } from '@/lib/api'
import type { IconName } from '../ui/icon'

function LoadingState(): ReactNode {
  const t = useCommonText()
  return (
    <Box
      role="progressbar"
      aria-label={t('loading')}
      testID="loading"
      className="gap-2"
    >
      <Box className="h-16 rounded-control bg-quiet-tint" />
      <Box className="h-16 rounded-control bg-quiet-tint" />
      <Box className="h-16 rounded-control bg-quiet-tint" />
    </Box>
  )
}

interface EmptyStateProps {
  message: string
  icon?: IconName
  /** The next step. */
  action?: { label: string; onPress: () => unknown; icon?: IconName }
}

export function EmptyState({
  message,
  icon,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Box className="items-center gap-3 rounded-control border border-dashed border-line-strong bg-canvas px-4 py-6">
      {icon && <Icon name={icon} size={28} tone="quiet" />}
      <Text tone="quiet" className="max-w-[420px] text-center">
        {message}
      </Text>
      {action && <Button variant="tinted" size="small" {...action} />}
    </Box>
  )
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown
  onRetry: () => unknown
}): ReactNode {
  const t = useCommonText()
  return (
    <Box role="alert" testID="failed">
      <EmptyState
        icon="alert-circle-outline"
        message={errorMessage(error)}
        action={
          isRefused(error)
            ? undefined
            : { label: t('retry'), icon: 'refresh', onPress: onRetry }
        }
      />
    </Box>
  )
}

interface QueryStateProps<T> {
  query: Pick<Read<T>, 'data'> & Partial<Pick<Read<T>, 'error' | 'refetch'>>
  children?: (data: T) => ReactNode
}

/** Shows a read's reply, or else that it is loading or has failed. */
export function QueryState<T>({
  query,
  children,
}: QueryStateProps<T>): ReactNode {
  if (query.data !== undefined) return children?.(query.data)
  return query.error ? (
    <ErrorState error={query.error} onRetry={() => query.refetch?.()} />
  ) : (
    <LoadingState />
  )
}
