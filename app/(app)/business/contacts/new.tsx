export { NewContactScreen as default } from '@/screens/business/contacts/NewContactScreen';
