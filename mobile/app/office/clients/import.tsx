export { ImportScreen as default } from '@/features/register/import/import-screen'
