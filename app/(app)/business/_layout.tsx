export { BusinessLayout as default } from '@/screens/layouts/BusinessLayout';
