import {
  BOOLEAN_SCHEMA,
  buildObjectSchema,
  ID_SCHEMA,
  LANGUAGE_SCHEMA,
} from '@kushal/domain/common/schemaTypes.js';
import { listAudienceLanguages } from '@kushal/domain/tips/listAudienceLanguages.js';
import { tipFormSchema } from '@kushal/domain/tips/schemas.js';
import { getTipId } from '@kushal/domain/tips/topics.js';

import { addAuditEvent } from '../common/addAuditEvent.js';
import { readSnapshot } from '../common/documents.js';

const summarizeTip = tip =>
  tip ? { title: tip.title, topic: tip.topic, isPublished: tip.isPublished } : null;

/** Saves one language of an article, as a draft or published, and updates the English fallback. */
export const saveTip = {
  access: 'operator',
  schema: buildObjectSchema({
    ...tipFormSchema.properties,
    articleId: ID_SCHEMA,
    language: LANGUAGE_SCHEMA,
    isPublished: BOOLEAN_SCHEMA,
  }),
  handle: async ({ caller, data }, services) => {
    const tips = services.firestore.collection('tips');
    const reference = tips.doc(getTipId(data.articleId, data.language));

    await services.firestore.runTransaction(async transaction => {
      const now = services.clock.now();
      const { docs } = await transaction.get(tips.where('articleId', '==', data.articleId));
      const versions = docs.map(readSnapshot);
      const storedTip = versions.find(({ id }) => id === reference.id);
      const otherVersions = versions.filter(version => version !== storedTip);
      const publishedLanguages = [data, ...otherVersions]
        .filter(({ isPublished }) => isPublished)
        .map(({ language }) => language);

      transaction.set(reference, {
        ...data,
        audienceLanguages: listAudienceLanguages(data.language, publishedLanguages),
        publishedAt: data.isPublished ? (storedTip?.publishedAt ?? now) : null,
        updatedAt: now,
      });
      otherVersions.forEach(({ id, language }) => {
        transaction.update(tips.doc(id), {
          audienceLanguages: listAudienceLanguages(language, publishedLanguages),
        });
      });
      addAuditEvent(
        transaction,
        {
          caller,
          action: 'save_tip',
          targetPath: reference.path,
          before: summarizeTip(storedTip),
          after: summarizeTip(data),
        },
        services
      );
    });
  },
};
