export { BookingsScreen as default } from '@/screens/customer/bookings/BookingsScreen';
