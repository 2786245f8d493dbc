export { NewClosureScreen as default } from '@/screens/business/time-off/NewClosureScreen';
