export { MuteListScreen as default } from '@/components/notifications/MuteListScreen';
