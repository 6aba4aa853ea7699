import { ownerOnly } from '@/features/account/owner-only'
import { MemberScreen } from '@/features/staff/member-screen'

export default ownerOnly(MemberScreen)
