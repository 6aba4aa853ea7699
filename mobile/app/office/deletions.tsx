import { ownerOnly } from '@/features/account/owner-only'
import { DeletionsScreen } from '@/features/deletion/deletions-screen'

export default ownerOnly(DeletionsScreen)
