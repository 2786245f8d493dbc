export { EditContactScreen as default } from '@/screens/business/contacts/EditContactScreen';
