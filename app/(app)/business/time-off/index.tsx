export { TimeOffScreen as default } from '@/screens/business/time-off/TimeOffScreen';
