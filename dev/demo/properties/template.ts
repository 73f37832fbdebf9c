import type { Schemas } from '@/api';
import type { RenderView } from '../renderPaths';

export type PropertyTemplate = Omit<
  Schemas['Property'],
  'completion' | 'photos' | 'flats' | 'updatedAt'
> & {
  quartersToCompletion: number;
  cover: { complexNumber: number; view: RenderView };
  /** Areas in square meters. A studio has 0 rooms. */
  areaByRoomCount: Record<number, number>;
};
