export { CardDetailScreen as default } from '@/screens/customer/cards/CardDetailScreen';
