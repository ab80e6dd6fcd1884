import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import Ajv from 'ajv';
import standaloneCode from 'ajv/dist/standalone/index.js';
import addErrorMessages from 'ajv-errors';

const DOMAIN_DIRECTORY = 'functions/domain';
const OUTPUT_DIRECTORY = 'src/generated';

const compileModule = schemasByExportName => {
  const ajv = new Ajv({
    allErrors: true,
    allowUnionTypes: true,
    // Lengths count UTF-16 code units, as `maxLength` of a text input and the rules do.
    unicode: false,
    logger: false,
    code: { source: true, esm: true },
  });
  addErrorMessages(ajv);
  const schemaKeys = {};
  for (const [exportName, schema] of Object.entries(schemasByExportName)) {
    if (exportName.endsWith('FormSchema')) {
      const formName = exportName[0].toUpperCase() + exportName.slice(1, -'Schema'.length);
      ajv.addSchema(schema, exportName);
      schemaKeys[`validate${formName}`] = exportName;
    }
  }
  return standaloneCode(ajv, schemaKeys);
};

/**
 * Compiles each `<name>FormSchema` export of `domain/<area>/schemas.js` to `validate<Name>Form` in
 * `src/generated/<area>Validators.js`, so that the app does not evaluate code at run time.
 */
export const buildValidators = async () => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const area of readdirSync(DOMAIN_DIRECTORY)) {
    const schemasPath = path.resolve(DOMAIN_DIRECTORY, area, 'schemas.js');
    if (existsSync(schemasPath)) {
      const schemas = await import(pathToFileURL(schemasPath));
      writeFileSync(`${OUTPUT_DIRECTORY}/${area}Validators.js`, compileModule(schemas));
    }
  }
};
