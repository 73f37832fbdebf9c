/** Values that browser tests and screenshots set on the page before the dev entry runs. */
export interface PreviewOverrides {
  apiUrl?: string;
}

declare global {
  var previewOverrides: PreviewOverrides | undefined;
}

export function getPreviewOverrides(): PreviewOverrides {
  return globalThis.previewOverrides ?? {};
}
