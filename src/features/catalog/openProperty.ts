import { router } from 'expo-router';
import type { Property } from './queries';

export function openProperty({ id }: Property): void {
  router.navigate({ pathname: '/property/[id]', params: { id } });
}
