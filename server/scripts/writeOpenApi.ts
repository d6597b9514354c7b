import { writeFile } from 'node:fs/promises';
import { contracts } from '../src/contracts.js';
import { createOpenApiDocument } from '../src/http/openApiDocument.js';
import { pushDataSchema } from '../src/modules/delivery/delivery.schemas.js';
import { uploadedReadingSchema } from '../src/modules/ingest/ingest.schemas.js';

const document = createOpenApiDocument(contracts, [pushDataSchema, uploadedReadingSchema]);
const outputUrl = new URL('../openapi.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(document, null, 2)}\n`);
