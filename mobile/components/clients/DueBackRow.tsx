import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { buildDueBackMessage, describeOverduePeriod } from '../../lib/domain/clientLabels';
import type { DueBack } from '../../lib/domain/dueBack';
import { joinDetails } from '../../lib/domain/labels';
import type { ClientSummary } from '../../lib/repositories/clientSummaries';
import { spacing } from '../../lib/theme/tokens';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { ClientRow } from './ClientRow';
import type { ClientListActions } from './clientListActions';

interface DueBackRowProps {
  client: ClientSummary;
  dueBack: DueBack;
  actions: ClientListActions;
}

export function DueBackRow({ client, dueBack, actions }: DueBackRowProps): ReactNode {
  const { id, name, phone } = client;
  const subtitle = joinDetails(describeOverduePeriod(dueBack.overdueDayCount), dueBack.procedureNames.join(', '));
  return (
    <>
      <ClientRow client={client} subtitle={subtitle} onOpen={actions.openClient} />
      <ChipGroup style={styles.actions}>
        <Chip
          label="Book"
          accessibilityLabel={`Book ${name}`}
          isSelected
          onPress={() => actions.bookClient({ clientId: id, procedureIds: dueBack.procedureIds })}
        />
        {phone ? (
          <Chip
            label="Message"
            accessibilityLabel={`Message ${name}`}
            onPress={() =>
              actions.composeMessage({ title: `Message ${name}`, phone, message: buildDueBackMessage(name, dueBack) })
            }
          />
        ) : null}
        <Chip label="Dismiss" accessibilityLabel={`Dismiss ${name}`} onPress={() => actions.dismissDueBack(id)} />
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: spacing.md },
});
