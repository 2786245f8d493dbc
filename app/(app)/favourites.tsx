export { FavouritesScreen as default } from '@/screens/customer/discover/FavouritesScreen';
