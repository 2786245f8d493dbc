export { MoveBookingScreen as default } from '@/screens/business/bookings/MoveBookingScreen';
