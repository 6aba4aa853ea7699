import { ownerOnly } from '@/features/account/owner-only'
import { AuditScreen } from '@/features/audit/audit-screen'

export default ownerOnly(AuditScreen)
