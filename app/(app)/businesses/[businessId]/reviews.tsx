export { ReviewsScreen as default } from '@/screens/customer/reviews/ReviewsScreen';
