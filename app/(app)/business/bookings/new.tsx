export { NewBookingScreen as default } from '@/screens/business/bookings/NewBookingScreen';
