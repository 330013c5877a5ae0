import { readFileSync, writeFileSync } from 'node:fs';
import { buildOpenApiDocument } from '../src/http/openApiDocument.js';

const outputUrl = new URL('../openapi.json', import.meta.url);
const expectedContent = `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(outputUrl, expectedContent);
} else if (readFileSync(outputUrl, 'utf8') !== expectedContent) {
  console.error('openapi.json differs from the zod schemas. Run "npm run generate:api" in the repository root.');
  process.exitCode = 1;
}
