export { HoursScreen as default } from '@/screens/business/settings/HoursScreen';
