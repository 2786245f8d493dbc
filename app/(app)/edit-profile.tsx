export { EditProfileScreen as default } from '@/screens/customer/profile/EditProfileScreen';
