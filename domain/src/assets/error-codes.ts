export const assetErrorStatuses = {} as const;
