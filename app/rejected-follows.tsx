export { RejectedFollowsScreen as default } from '@/components/follow/RejectedFollowsScreen';
