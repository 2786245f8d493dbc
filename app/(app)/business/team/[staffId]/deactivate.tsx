export { DeactivationScreen as default } from '@/screens/business/team/DeactivationScreen';
