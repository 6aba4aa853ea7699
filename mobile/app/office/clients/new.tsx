export { NewClientScreen as default } from '@/features/register/form/new-client-screen'
