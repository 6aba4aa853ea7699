import { SignedInLayout } from '@/features/shell/signed-in-layout'
import type { ReactNode } from 'react'

export default function ClientLayout(): ReactNode {
  return <SignedInLayout side="/client" />
}
