export const hotline = {} as const;
