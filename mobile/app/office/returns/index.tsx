export { TableScreen as default } from '@/features/returns/table/table-screen'
