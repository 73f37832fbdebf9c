/** Values that browser tests and screenshots set on the page before the dev entry runs. */
export interface PreviewOverrides {
  apiUrl?: string;
  /** Applies at the next resize event. */
  fontScale?: number;
}

declare global {
  var previewOverrides: PreviewOverrides | undefined;
}

export function getPreviewOverrides(): PreviewOverrides {
  return globalThis.previewOverrides ?? {};
}
