export { EditClientScreen as default } from '@/features/register/form/edit-client-screen'
