import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import Ajv from 'ajv';
import standaloneCode from 'ajv/dist/standalone/index.js';
import addErrorMessages from 'ajv-errors';

import { SCHEMAS_BY_VALIDATOR_NAME } from '../../src/reducers/storedStateSchemas.js';

const DOMAIN_DIRECTORY = 'functions/domain';
const OUTPUT_DIRECTORY = 'src/generated';

const compileModule = schemasByValidatorName => {
  const ajv = new Ajv({
    allErrors: true,
    allowUnionTypes: true,
    // Lengths count UTF-16 code units, as `maxLength` of a text input and the rules do.
    unicode: false,
    logger: false,
    code: { source: true, esm: true },
  });
  addErrorMessages(ajv);
  const names = Object.keys(schemasByValidatorName);
  names.forEach(name => ajv.addSchema(schemasByValidatorName[name], name));
  return standaloneCode(ajv, Object.fromEntries(names.map(name => [name, name])));
};

const selectFormSchemas = schemasByExportName =>
  Object.fromEntries(
    Object.entries(schemasByExportName)
      .filter(([name]) => name.endsWith('FormSchema'))
      .map(([name, schema]) => [
        `validate${name[0].toUpperCase()}${name.slice(1, -'Schema'.length)}`,
        schema,
      ])
  );

/**
 * Compiles each `<name>FormSchema` export of `domain/<area>/schemas.js` to `validate<Name>Form` in
 * `src/generated/<area>Validators.js`, so that the app does not evaluate code at run time. The
 * schemas of the stored state are compiled in the same way.
 */
export const buildValidators = async () => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const area of readdirSync(DOMAIN_DIRECTORY)) {
    const schemasPath = path.resolve(DOMAIN_DIRECTORY, area, 'schemas.js');
    if (existsSync(schemasPath)) {
      const schemas = await import(pathToFileURL(schemasPath));
      writeFileSync(
        `${OUTPUT_DIRECTORY}/${area}Validators.js`,
        compileModule(selectFormSchemas(schemas))
      );
    }
  }
  writeFileSync(
    `${OUTPUT_DIRECTORY}/storedStateValidators.js`,
    compileModule(SCHEMAS_BY_VALIDATOR_NAME)
  );
};
