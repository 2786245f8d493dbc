export { ClosuresScreen as default } from '@/screens/business/time-off/ClosuresScreen';
