import path from 'node:path';
import { createDemoContent } from '../demo';
import type { FakeData } from './data';

function toPhotoPath(filePath: string): string {
  return `/photos/${path.parse(filePath).name}`;
}

/** The demo content as the API would return it after an import. */
export function createDemoData(): Partial<FakeData> {
  const content = createDemoContent(new Date());
  return {
    ...content,
    properties: content.properties.map((property) => ({
      ...property,
      photos: property.photos.map(toPhotoPath),
    })),
    news: content.news.map((item) => ({
      ...item,
      imageUrl: item.imageUrl && toPhotoPath(item.imageUrl),
    })),
    schemeParams: content.schemeParams.at(-1) ?? null,
  };
}
