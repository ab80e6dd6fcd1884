import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

/** Writes firestore.rules from the files in rules/. */
export const joinRules = () => {
  const sections = readdirSync('rules').map(name => readFileSync(`rules/${name}`, 'utf8'));
  const rules = `rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
${sections.join('\n')}  }
}
`;
  const isCurrent =
    existsSync('firestore.rules') && readFileSync('firestore.rules', 'utf8') === rules;
  if (!isCurrent) writeFileSync('firestore.rules', rules);
  return rules;
};
