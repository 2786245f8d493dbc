export { NotificationsScreen as default } from '@/screens/customer/profile/NotificationsScreen';
