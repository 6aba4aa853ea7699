export { InviteClientsScreen as default } from '@/features/invites/invite-clients-screen'
