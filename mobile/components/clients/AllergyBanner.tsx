import type { ReactNode } from 'react';
import type { Client } from '../../types/records';
import { Banner } from '../ui/Banner';

function joinLines(text: string): string {
  return text.trim().replace(/[\s,;]*\n\s*/g, ', ');
}

/** Renders nothing when both fields are empty. The text is never truncated. */
export function AllergyBanner({ client }: { client: Pick<Client, 'allergies' | 'contraindications'> }): ReactNode {
  const messages = [
    { title: 'Allergies', text: joinLines(client.allergies) },
    { title: 'Contraindications', text: joinLines(client.contraindications) },
  ].filter((message) => message.text !== '');

  if (messages.length === 0) return null;
  return <Banner color="danger" icon="warning" messages={messages} />;
}
