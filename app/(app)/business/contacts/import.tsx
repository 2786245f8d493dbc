export { ImportContactsScreen as default } from '@/screens/business/contacts/ImportContactsScreen';
