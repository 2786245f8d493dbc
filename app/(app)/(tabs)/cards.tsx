export { CardsScreen as default } from '@/screens/customer/cards/CardsScreen';
