import { ownerOnly } from '@/features/account/owner-only'
import { AssignScreen } from '@/features/staff/assign-screen'

export default ownerOnly(AssignScreen)
