import { router } from 'expo-router';
import { SpendTile } from './spend-tile';

export function CostCard() {
  return (
    <SpendTile span="week" label="Cost" detail="Last 7 days" onPress={() => router.push('/cost')} />
  );
}
