export { UnknownLinkScreen as default } from '@/components/navigation/UnknownLinkScreen';
