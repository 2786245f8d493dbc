export { NotFoundScreen as default } from '@/screens/layouts/NotFoundScreen';
