export { PhotosScreen as default } from '@/screens/business/settings/PhotosScreen';
