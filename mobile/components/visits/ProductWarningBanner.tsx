import type { ReactNode } from 'react';
import { findHealthWarnings } from '../../lib/domain/healthWarnings';
import type { Client, Product } from '../../types/records';
import { Banner } from '../ui/Banner';

/** Names what each product has in common with the client's health notes. Without a match it states nothing. */
export function ProductWarningBanner({ products, client }: { products: Product[]; client: Client }): ReactNode {
  const messages = products.flatMap((product) =>
    findHealthWarnings(product, client).map(({ field, terms }) => ({
      title: `Check ${product.name}.`,
      text: `This client’s ${field} mention ${terms.map((term) => `“${term}”`).join(', ')}.`,
    })),
  );
  if (messages.length === 0) return null;
  return <Banner color="danger" icon="warning" messages={messages} />;
}
