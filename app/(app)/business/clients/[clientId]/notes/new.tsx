export { NewNoteScreen as default } from '@/screens/business/clients/NewNoteScreen';
