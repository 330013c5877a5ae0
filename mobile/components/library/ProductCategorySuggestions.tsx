import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProductCatalog } from '../../hooks/useCatalog';
import { suggestCategories } from '../../lib/domain/catalog';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';

interface ProductCategorySuggestionsProps {
  /** The text of the category input. */
  value: string;
  onChange(category: string): void;
}

export function ProductCategorySuggestions({ value, onChange }: ProductCategorySuggestionsProps): ReactNode {
  const { data: catalog } = useProductCatalog();
  const categories = suggestCategories(catalog?.items ?? [], value);
  if (categories.length === 0) return null;
  return (
    <ChipGroup style={styles.suggestions}>
      {categories.map((category) => (
        <Chip key={category} label={category} onPress={() => onChange(category)} />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  suggestions: { justifyContent: 'flex-end' },
});
