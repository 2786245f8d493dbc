export { StartRedirect as default } from '@/screens/layouts/StartRedirect';
