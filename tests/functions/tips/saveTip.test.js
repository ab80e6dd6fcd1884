import { setUpServer, TEST_START_TIME } from '../../support/setUpServer.js';

const server = setUpServer();

let operator;
beforeEach(async () => {
  operator = await server.createUser({ role: 'operator' });
});

const saveTip = fields =>
  server.call(operator, 'saveTip', {
    articleId: 'cold',
    language: 'en',
    topic: 'homeRemedies',
    title: 'Colds',
    body: 'Rest.',
    doctorNote: 'After 3 days.',
    isPublished: true,
    ...fields,
  });

const getAudience = async language =>
  (await server.getDocument(`tips/cold_${language}`)).audienceLanguages;

test('a draft has no audience', async () => {
  await saveTip({ isPublished: false });

  expect(await getAudience('en')).toEqual([]);
});

test('publishing a translation ends the English fallback for its language', async () => {
  await saveTip();

  await saveTip({ language: 'bn' });

  expect(await getAudience('en')).toEqual(['en', 'hi']);
});

test('unpublishing a translation restores the English fallback', async () => {
  await saveTip();
  await saveTip({ language: 'bn' });

  await saveTip({ language: 'bn', isPublished: false });

  expect(await getAudience('en')).toEqual(['en', 'bn', 'hi']);
});

test('an edit keeps the publication time', async () => {
  await saveTip();
  server.setTime(TEST_START_TIME + 1000);

  await saveTip({ title: 'Common colds' });

  expect(await server.getDocument('tips/cold_en')).toMatchObject({
    title: 'Common colds',
    publishedAt: TEST_START_TIME,
  });
});

test('refuses an article without a note on when to see a doctor', async () => {
  await expect(saveTip({ doctorNote: '' })).rejects.toMatchObject({ reason: 'invalid_argument' });
});
