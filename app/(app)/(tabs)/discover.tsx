export { DiscoverScreen as default } from '@/screens/customer/discover/DiscoverScreen';
