export { NewTimeOffScreen as default } from '@/screens/business/time-off/NewTimeOffScreen';
