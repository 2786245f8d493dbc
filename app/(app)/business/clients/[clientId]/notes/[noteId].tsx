export { EditNoteScreen as default } from '@/screens/business/clients/EditNoteScreen';
