export { ClientReturnsScreen as default } from '@/features/returns/client-returns-screen'
