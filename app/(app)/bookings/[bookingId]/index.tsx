export { BookingDetailScreen as default } from '@/screens/customer/bookings/BookingDetailScreen';
