export { AgendaScreen as default } from '@/screens/business/agenda/AgendaScreen';
