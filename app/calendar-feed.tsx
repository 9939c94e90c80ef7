export { CalendarFeedScreen as default } from '@/components/settings/CalendarFeedScreen';
