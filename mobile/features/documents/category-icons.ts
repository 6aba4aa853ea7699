import type { Category } from '@portal/contract/enums'
import type { IconName } from '@/components/ui'

export const categoryIcons: Record<Category, IconName> = {
  receipt: 'receipt-outline',
  invoice: 'document-text-outline',
  bank_slip: 'card-outline',
  certificate: 'ribbon-outline',
  other: 'folder-outline',
}
