import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { CatalogList } from '../../../components/library/CatalogList';
import { ProcedureRow } from '../../../components/library/ProcedureRow';
import { ProductRow } from '../../../components/library/ProductRow';
import { TabScreen } from '../../../components/navigation/TabScreen';
import { ListControls } from '../../../components/ui/ListControls';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useProcedureCatalog, useProductCatalog } from '../../../hooks/useCatalog';
import { getProcedureSearchFields, getProductSearchFields } from '../../../lib/domain/catalog';
import { formatCount, joinDetails } from '../../../lib/domain/labels';

type LibrarySection = 'procedures' | 'products';

const SECTION_LABELS: Record<LibrarySection, string> = { procedures: 'Procedures', products: 'Products' };

function formatOverline(procedureCount: number, productCount: number): string {
  if (procedureCount + productCount === 0) return 'Your catalogue';
  return joinDetails(formatCount(procedureCount, 'procedure'), formatCount(productCount, 'product'));
}

export function LibraryScreen(): ReactNode {
  const navigation = useNavigation();
  const [section, setSection] = useState<LibrarySection>('procedures');
  const proceduresQuery = useProcedureCatalog();
  const productsQuery = useProductCatalog();
  const procedures = proceduresQuery.data?.items;
  const products = productsQuery.data?.items;
  const isLoaded = procedures !== undefined && products !== undefined;

  const openProcedureEditor = (procedureId?: string): void => navigation.navigate('ProcedureEditor', { procedureId });
  const openProductEditor = (productId?: string): void => navigation.navigate('ProductEditor', { productId });

  return (
    <TabScreen overline={formatOverline(procedures?.length ?? 0, products?.length ?? 0)} title="Library">
      <ListControls>
        <SegmentedControl<LibrarySection>
          label="Library section"
          options={SECTION_LABELS}
          value={section}
          onChange={setSection}
        />
      </ListControls>
      {!isLoaded && <QueryFallback queries={[proceduresQuery, productsQuery]} />}
      {isLoaded && section === 'procedures' && (
        <CatalogList
          noun="procedure"
          icon="sparkles-outline"
          emptyMessage="List what you offer. Duration and price then fill in when you book."
          items={procedures}
          getSearchFields={getProcedureSearchFields}
          renderRow={(procedure) => <ProcedureRow procedure={procedure} onOpen={openProcedureEditor} />}
          onAdd={openProcedureEditor}
          onImport={() => navigation.navigate('Import', { recordType: 'procedure' })}
        />
      )}
      {isLoaded && section === 'products' && (
        <CatalogList
          noun="product"
          icon="flask-outline"
          emptyMessage="List what you work with, and trace every batch to the clients who received it."
          items={products}
          getSearchFields={getProductSearchFields}
          renderRow={(product) => <ProductRow product={product} onOpen={openProductEditor} />}
          onAdd={openProductEditor}
          onImport={() => navigation.navigate('Import', { recordType: 'product' })}
        />
      )}
    </TabScreen>
  );
}
