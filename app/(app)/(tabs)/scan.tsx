export { ScanScreen as default } from '@/screens/customer/scan/ScanScreen';
