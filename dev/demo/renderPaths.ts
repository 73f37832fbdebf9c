import path from 'node:path';

const VIEW_NUMBERS = { street: 1, courtyard: 2, aerial: 3 };

export type RenderView = keyof typeof VIEW_NUMBERS;

export function getRenderPath(complexNumber: number, view: RenderView): string {
  const fileName = `complex-${String(complexNumber).padStart(2, '0')}-${VIEW_NUMBERS[view]}.webp`;
  return path.join(__dirname, 'renders', fileName);
}

/** Returns all renders of a complex, starting with `coverView`. */
export function getGalleryPaths(complexNumber: number, coverView: RenderView): string[] {
  const views = new Set<RenderView>([coverView, 'street', 'courtyard', 'aerial']);
  return [...views].map((view) => getRenderPath(complexNumber, view));
}
