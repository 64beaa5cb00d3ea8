export { SubscriptionScreen as default } from '~/components/domain/subscription/subscription-screen';
