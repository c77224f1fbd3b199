/** Writes the app's API types from the server's OpenAPI document. */
import { readFileSync, writeFileSync } from 'node:fs';
import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { factory } from 'typescript';

const INPUT_PATH = 'backend/openapi.json';
const OUTPUT_PATH = 'mobile/src/backup/api/schema.generated.ts';

async function generateApiTypes(): Promise<void> {
  const nodes = await openapiTS(readFileSync(INPUT_PATH), {
    // By default an uploaded file is typed as a string.
    transform: (schema) =>
      schema.format === 'binary' ? factory.createTypeReferenceNode('Blob') : undefined,
  });
  writeFileSync(OUTPUT_PATH, COMMENT_HEADER + astToString(nodes));
}

void generateApiTypes();
