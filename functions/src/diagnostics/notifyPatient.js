import { toKolkataMoment, getKolkataInstant } from '@kushal/domain/common/time.js';

import { notifyUser } from '../common/notifyUser.js';

/** The texts that also go by SMS or e-mail. They name neither the test nor the lab. */
const URGENT_TEXTS = {
  labScheduled: ({ date, time }) => {
    const visitTime = toKolkataMoment(getKolkataInstant(date, time)).format('DD/MM/YYYY, h:mm a');
    return {
      en: `Kushal: your visit is fixed for ${visitTime}. Open the app to see how to prepare.`,
      bn: `কুশল: আপনার সময় ঠিক হয়েছে ${visitTime}। কীভাবে তৈরি হবেন, অ্যাপে দেখুন।`,
      hi: `कुशल: आपका समय ${visitTime} तय हुआ है। तैयारी की जानकारी ऐप में देखें।`,
    };
  },
  labCancelled: () => ({
    en: 'Kushal: your visit request was cancelled. Open the app to see why.',
    bn: 'কুশল: আপনার অনুরোধটি বাতিল হয়েছে। কারণ জানতে অ্যাপ খুলুন।',
    hi: 'कुशल: आपका अनुरोध रद्द हो गया है। कारण जानने के लिए ऐप खोलें।',
  }),
};

/** Tells the owner of `request` about a change. `type` is a key of `diagnostics:notifications`. */
export const notifyPatient = (request, type, services) =>
  notifyUser(
    request.userId,
    {
      area: 'diagnostics',
      type,
      params: { labName: request.lab.name },
      route: { name: 'LabRequest', params: { requestId: request.id } },
      urgentText: URGENT_TEXTS[type]?.(request),
    },
    services
  );
