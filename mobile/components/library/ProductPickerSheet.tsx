import type { ReactNode } from 'react';
import { useProductCatalog } from '../../hooks/useCatalog';
import { describeProduct, getProductSearchFields } from '../../lib/domain/catalog';
import type { Product } from '../../types/records';
import { CatalogPickerSheet, type CatalogSelectionProps } from './CatalogPickerSheet';
import { NewProductSheet } from './NewProductSheet';

export function ProductPickerSheet(props: CatalogSelectionProps<Product>): ReactNode {
  const { data: catalog } = useProductCatalog();
  if (!catalog) return null;
  return (
    <CatalogPickerSheet
      {...props}
      title="Products"
      searchPlaceholder="Search products"
      createLabel="New product"
      catalog={catalog}
      getSearchFields={getProductSearchFields}
      getSubtitle={describeProduct}
      NewItemSheet={NewProductSheet}
    />
  );
}
