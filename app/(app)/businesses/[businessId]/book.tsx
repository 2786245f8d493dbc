export { BookScreen as default } from '@/screens/customer/slot-picker/BookScreen';
