export { WritingProfileScreen as default } from '@/features/writing-profile/components/writing-profile-screen';
