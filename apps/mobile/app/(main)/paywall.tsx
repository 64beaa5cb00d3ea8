export { TrialOffer as default } from '~/components/domain/subscription/trial-offer';
