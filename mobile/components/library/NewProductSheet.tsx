import type { ReactNode } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSheet } from '../../hooks/useSheet';
import { EMPTY_PRODUCT_INPUT, productFormSchema } from '../../lib/forms/productForm';
import { createCatalogItem } from '../../lib/repositories/catalog';
import type { Product } from '../../types/records';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { ProductBasicFields } from './ProductBasicFields';

interface NewProductSheetProps {
  initialName?: string;
  onCreated(product: Product): void;
  onClose(): void;
}

/** Adds a product to the Library without leaving the form that needs it. */
export function NewProductSheet({ initialName = '', onCreated, onClose }: NewProductSheetProps): ReactNode {
  const { database } = useSession();
  const sheet = useSheet(onClose);
  const { form, hasUnsavedChanges, isSaving, submitForm } = useEditorForm({
    schema: productFormSchema,
    defaultValues: { ...EMPTY_PRODUCT_INPUT, name: initialName },
    saveValues: (values) => createCatalogItem(database, 'product', values),
    onSaved(product) {
      onCreated(product);
      sheet.closeSheet();
    },
  });

  return (
    <Sheet
      controller={sheet}
      title="New product"
      hasUnsavedChanges={hasUnsavedChanges}
      footer={<Button label="Save product" isLoading={isSaving} onPress={submitForm} />}
    >
      <ProductBasicFields form={form} />
    </Sheet>
  );
}
