export { CustomerTabsLayout as default } from '@/screens/layouts/CustomerTabsLayout';
