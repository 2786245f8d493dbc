export { MoreScreen as default } from '@/screens/business/more/MoreScreen';
