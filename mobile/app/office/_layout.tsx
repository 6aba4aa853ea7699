import { SignedInLayout } from '@/features/shell/signed-in-layout'
import type { ReactNode } from 'react'

export default function OfficeLayout(): ReactNode {
  return <SignedInLayout side="/office" />
}
