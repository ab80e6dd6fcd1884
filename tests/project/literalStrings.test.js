import { spawnSync } from 'node:child_process';

const LITERAL_RULE_IDS = ['no-restricted-syntax', 'react/jsx-no-literals'];

const REJECTED_LINES = [
  '<AppText>Save</AppText>;',
  "<AppText>{'Save'}</AppText>;",
  '<Button label="Save" />;',
  "<Page title={'Orders'} />;",
  '<TextField placeholder="Your name" />;',
  '<Touchable aria-label="Close" />;',
  "<ConfirmSheet confirmLabel={isNew ? 'Add' : t('save')} />;",
  // eslint-disable-next-line no-template-curly-in-string -- This string is source code.
  '<ListRow subtitle={`${count} items`} />;',
  "showToast({ message: 'Saved' });",
];

const ACCEPTED_LINES = [
  '<Button icon="plus" variant="outlined" label={t(\'save\')} />;',
  "<Page title={mode === 'edit' ? t('edit') : t('add')} />;",
  '<TextField placeholder="700019" />;',
];

let reportedLines;

beforeAll(() => {
  const lines = [...REJECTED_LINES, ...ACCEPTED_LINES];
  const { stdout } = spawnSync(
    'node_modules/.bin/eslint',
    ['--format', 'json', '--stdin', '--stdin-filename', 'src/pages/ExamplePage.js'],
    { input: lines.join('\n'), encoding: 'utf8' }
  );
  reportedLines = JSON.parse(stdout)[0]
    .messages.filter(({ ruleId }) => LITERAL_RULE_IDS.includes(ruleId))
    .map(({ line }) => lines[line - 1]);
});

test.each(REJECTED_LINES)('lint rejects %s in a page', line => {
  expect(reportedLines).toContain(line);
});

test.each(ACCEPTED_LINES)('lint accepts %s in a page', line => {
  expect(reportedLines).not.toContain(line);
});
