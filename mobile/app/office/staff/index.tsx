import { ownerOnly } from '@/features/account/owner-only'
import { StaffScreen } from '@/features/staff/staff-screen'

export default ownerOnly(StaffScreen)
