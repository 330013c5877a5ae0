import type { ReactNode } from 'react';
import { useCategorySuggestions } from '../../hooks/useFinance';
import { useSearch } from '../../hooks/useSearch';
import type { TransactionType } from '../../lib/domain/finance';
import type { SearchFields } from '../../lib/domain/search';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';

const MAX_SUGGESTION_COUNT = 8;
const NO_CATEGORIES: string[] = [];

interface TransactionCategorySuggestionsProps {
  type: TransactionType;
  /** The input's text; it filters the suggestions until it equals one. */
  category: string;
  onSelect(category: string): void;
}

function getCategorySearchFields(category: string): SearchFields {
  return { text: category };
}

export function TransactionCategorySuggestions({
  type,
  category,
  onSelect,
}: TransactionCategorySuggestionsProps): ReactNode {
  const { data: categories = NO_CATEGORIES } = useCategorySuggestions(type);
  const suggestions = useSearch(categories, getCategorySearchFields, categories.includes(category) ? '' : category);
  if (suggestions.length === 0) return null;

  return (
    <ChipGroup role="radiogroup" aria-label="Suggested categories">
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
        <Chip
          key={suggestion}
          role="radio"
          label={suggestion}
          isSelected={suggestion === category}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipGroup>
  );
}
