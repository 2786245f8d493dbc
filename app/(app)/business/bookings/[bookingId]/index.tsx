export { StaffBookingScreen as default } from '@/screens/business/bookings/StaffBookingScreen';
