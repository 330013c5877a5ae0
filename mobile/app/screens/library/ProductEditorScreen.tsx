import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { InitialRecordLoader } from '../../../components/editor/InitialRecordLoader';
import { RecordEditorLayout } from '../../../components/editor/RecordEditorLayout';
import { ProductBasicFields } from '../../../components/library/ProductBasicFields';
import { ProductCategorySuggestions } from '../../../components/library/ProductCategorySuggestions';
import { RecentBatches } from '../../../components/library/RecentBatches';
import { FieldRow } from '../../../components/ui/FieldRow';
import { FormControl } from '../../../components/ui/FormControl';
import { FormTextField } from '../../../components/ui/FormTextField';
import { useFormatters } from '../../../contexts/SettingsContext';
import { useProductBatches } from '../../../hooks/useProductBatches';
import { useRecordEditor } from '../../../hooks/useRecordEditor';
import { useRecord } from '../../../hooks/useRecords';
import { buildProductInput, EMPTY_PRODUCT_INPUT, productFormSchema } from '../../../lib/forms/productForm';
import type { Product } from '../../../types/records';
import type { ScreenProps } from '../../navigation/stack';

function ProductEditor({ product }: { product: Product | null }): ReactNode {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const editor = useRecordEditor({
    recordType: 'product',
    initialRecord: product,
    schema: productFormSchema,
    defaultValues: product ? buildProductInput(product, formatters) : EMPTY_PRODUCT_INPUT,
    onSaved: () => navigation.goBack(),
    onDeleted: () => navigation.goBack(),
  });
  const { control } = editor.form;

  return (
    <RecordEditorLayout
      noun="product"
      isNew={!product}
      editor={editor}
      onDelete={() => editor.deleteRecord({ message: 'Product deleted' })}
    >
      <ProductBasicFields form={editor.form} />
      <FieldRow>
        <FormTextField
          control={control}
          name="manufacturer"
          label="Manufacturer"
          placeholder="Optional"
          autoCapitalize="words"
        />
        <FormTextField control={control} name="category" label="Category" placeholder="Optional" />
      </FieldRow>
      <FormControl control={control} name="category">
        {(field) => <ProductCategorySuggestions {...field} />}
      </FormControl>
      <FormTextField
        control={control}
        name="ingredients"
        label="Active ingredients"
        placeholder="Separate them with commas"
        multiline
      />
      <FormTextField control={control} name="notes" label="Notes" placeholder="Storage, supplier, dilution" multiline />
      {product && (
        <RecentBatches
          productId={product.id}
          onShowAll={() => navigation.navigate('ProductBatches', { productId: product.id })}
        />
      )}
    </RecordEditorLayout>
  );
}

export function ProductEditorScreen({ route }: ScreenProps<'ProductEditor'>): ReactNode {
  const { productId } = route.params;
  // In this order, so that the slow batch query runs while the form mounts.
  useRecord('product', productId);
  useProductBatches(productId ?? '');
  return (
    <InitialRecordLoader recordType="product" id={productId}>
      {(product) => <ProductEditor product={product} />}
    </InitialRecordLoader>
  );
}
