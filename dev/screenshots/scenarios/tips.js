import { emptyPagedQuery } from '../emptyPagedQuery.js';
import { listQueryScenarios } from '../listQueryScenarios.js';
import { pressButtons } from '../scenarioSteps.js';

const editor = {
  route: 'TipForm',
  login: 'operator',
  params: { articleId: 'sample-cold', language: 'en' },
};

export const tipsScenarios = [
  ...listQueryScenarios({ route: 'Tips' }),
  {
    route: 'Tips',
    state: 'empty',
    prepare: async page => {
      await page.getByRole('tab', { name: 'English' }).click();
      await emptyPagedQuery(page, 'listTips');
    },
  },
  ...listQueryScenarios({ route: 'Tip', params: { tipId: 'sample-cold_en' } }),
  { route: 'Tip', state: 'bengali', params: { tipId: 'sample-dengue_bn' } },
  ...listQueryScenarios({
    route: 'TipAdmin',
    login: 'operator',
    empty: { prepare: page => emptyPagedQuery(page, 'listEditableTips') },
  }),
  ...listQueryScenarios({ ...editor, empty: { params: { articleId: 'new', language: 'en' } } }),
  {
    ...editor,
    state: 'preview',
    prepare: pressButtons('Preview'),
  },
];
