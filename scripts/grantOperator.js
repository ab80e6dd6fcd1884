import { parseArgs } from 'node:util';

import { grantOperator, revokeOperator } from '../functions/src/account/grantOperator.js';
import { connectToProject } from './common/connectToProject.js';

const USAGE = 'Usage: npm run operator:grant -- EMAIL_OR_PHONE [--revoke] [--project ID]';

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, revoke: { type: 'boolean' } },
  });
  if (positionals.length === 0) throw new Error(USAGE);

  // An unquoted phone number such as 98300 00000 arrives as two arguments.
  const identifier = positionals.join(' ');
  const services = await connectToProject(values.project);
  const { role } = await (values.revoke ? revokeOperator : grantOperator)(identifier, services);
  console.log(`${identifier} has the role ${role} in ${services.description}.`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
