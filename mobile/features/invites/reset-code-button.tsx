import { useState } from 'react'
import { issueResetCode } from '@portal/contract/invites'
import { Button } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { CodeSheet } from './code-sheet'
import { useInvitesText } from './invites-text'
import type { ReactNode } from 'react'
import type { IssuedCode } from '@portal/contract/invites'
import type { ButtonProps } from '@/components/ui/button'

/** The owner's help for someone who has forgotten their password. */
export function ResetCodeButton({
  id,
  name,
  size,
}: { id: string; name: string } & Pick<ButtonProps, 'size'>): ReactNode {
  const t = useInvitesText()
  const issue = useWrite(issueResetCode, { refresh: false })
  const [issued, setIssued] = useState<IssuedCode>()
  return (
    <>
      <Button
        variant="secondary"
        size={size}
        icon="key-outline"
        label={t('logins.resetCode')}
        accessibilityLabel={t('logins.resetCodeFor', { name })}
        onPress={() => issue.fire({ params: { id } }, setIssued)}
      />
      {issued && (
        <CodeSheet
          kind="reset"
          name={name}
          issued={issued}
          onClose={() => setIssued(undefined)}
        />
      )}
    </>
  )
}
