export { BookAppointmentScreen as default } from '@/features/appointments/book-appointment-screen'
