export { PaywallScreen as default } from '@/features/subscription/components/paywall-screen';
