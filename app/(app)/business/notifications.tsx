export { BusinessNotificationsScreen as default } from '@/screens/business/more/BusinessNotificationsScreen';
