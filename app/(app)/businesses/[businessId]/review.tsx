export { ReviewFormScreen as default } from '@/screens/customer/reviews/ReviewFormScreen';
