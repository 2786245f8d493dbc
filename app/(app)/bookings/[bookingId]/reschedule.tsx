export { RescheduleScreen as default } from '@/screens/customer/slot-picker/RescheduleScreen';
