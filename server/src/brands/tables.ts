export interface BrandTables {
  brands: { id: string; workspaceId: string; name: string };
}
