import { readFileSync } from 'node:fs';

import { DAY_MS } from '@kushal/domain/common/time.js';
import { getTipId } from '@kushal/domain/tips/topics.js';

import { writeDocuments } from './writeDocuments.js';

/** The sample articles are model-written, and no clinician has reviewed them. */
export const seedTips = ({ firestore, clock }) => {
  const articles = JSON.parse(readFileSync('dev/seed/sampleTips.json', 'utf8'));
  const entries = articles.flatMap(({ articleId, topic, versions }, index) => {
    const publishedAt = clock.now() - (index + 1) * DAY_MS;
    return Object.entries(versions).map(([language, text]) => [
      `tips/${getTipId(articleId, language)}`,
      {
        ...text,
        articleId,
        topic,
        language,
        isPublished: true,
        audienceLanguages: [language],
        publishedAt,
        updatedAt: publishedAt,
      },
    ]);
  });
  return writeDocuments(firestore, Object.fromEntries(entries));
};
