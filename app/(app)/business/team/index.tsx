export { TeamScreen as default } from '@/screens/business/team/TeamScreen';
