export { BusinessSetupScreen as default } from '@/screens/business/setup/BusinessSetupScreen';
