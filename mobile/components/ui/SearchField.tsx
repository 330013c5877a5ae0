import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../lib/domain/limits';
import { radii, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  /** Also the accessible name. */
  placeholder: string;
  onChangeQuery(query: string): void;
}

/** Owns its text, so that typing never waits for the results to render. Change its `key` to clear it. */
export function SearchField({ placeholder, onChangeQuery }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const [query, setQuery] = useState('');

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    onChangeQuery(nextQuery);
  }

  return (
    <View style={styles.field}>
      <Icon name="search-outline" size={18} color="mutedText" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={query}
        onChangeText={changeQuery}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {query !== '' && <IconButton icon="close" label="Clear search" variant="plain" onPress={() => changeQuery('')} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
