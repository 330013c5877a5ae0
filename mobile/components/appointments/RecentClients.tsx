import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecentClients } from '../../hooks/useBookingSuggestions';
import { spacing } from '../../lib/theme/tokens';
import { Avatar } from '../ui/Avatar';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface RecentClientsProps {
  onSelect(clientId: string): void;
  onCreate(): void;
}

export function RecentClients({ onSelect, onCreate }: RecentClientsProps): ReactNode {
  const { data: clients } = useRecentClients();
  return (
    <View role="group" aria-label="Recent clients" style={styles.grid}>
      <Touchable aria-label="New client" onPress={onCreate} style={styles.cell}>
        <IconTile icon="person-add-outline" />
        <Text variant="smallBold" color="link" isCentered>
          New client
        </Text>
      </Touchable>
      {clients?.map(({ id, name }) => (
        <Touchable key={id} aria-label={name} onPress={() => onSelect(id)} style={styles.cell}>
          <Avatar name={name} />
          <Text variant="smallBold" isCentered numberOfLines={2}>
            {name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '25%', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xxs },
});
