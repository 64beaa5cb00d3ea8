import { RatingsScreen } from '~/components/domain/ratings/ratings-screen';

export default function RatingsRoute() {
  return <RatingsScreen />;
}
