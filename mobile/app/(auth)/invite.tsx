export { InviteScreen as default } from '@/features/sign-in/invite-screen'
