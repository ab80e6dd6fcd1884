import { toKolkataMoment } from '@kushal/domain/common/time.js';

/** The texts go by SMS or e-mail, so they hold no name, specialization or reason. */
const TEXT_BUILDERS = {
  requested: time => ({
    en: `Kushal: a patient asks for ${time}. Open the app to confirm or decline.`,
    bn: `কুশল: একজন রোগী ${time} সময়টি চেয়েছেন। উত্তর দিতে অ্যাপ খুলুন।`,
    hi: `कुशल: एक मरीज़ ने ${time} का समय माँगा है। जवाब देने के लिए ऐप खोलें।`,
  }),
  emergency_booked: time => ({
    en: `Kushal: EMERGENCY booking for ${time}. Open the app now.`,
    bn: `কুশল: ${time}-এ জরুরি বুকিং হয়েছে। এখনই অ্যাপ খুলুন।`,
    hi: `कुशल: ${time} के लिए इमरजेंसी बुकिंग हुई है। अभी ऐप खोलें।`,
  }),
  rescheduled: time => ({
    en: `Kushal: a patient moved their appointment to ${time}. Open the app to see it.`,
    bn: `কুশল: একজন রোগী সময় বদলে ${time} করেছেন। দেখতে অ্যাপ খুলুন।`,
    hi: `कुशल: एक मरीज़ ने समय बदलकर ${time} किया है। देखने के लिए ऐप खोलें।`,
  }),
  declined: time => ({
    en: `Kushal: your request for ${time} was not confirmed. Open the app to choose another time.`,
    bn: `কুশল: আপনার ${time}-এর অনুরোধ নিশ্চিত হয়নি। অন্য সময় বাছতে অ্যাপ খুলুন।`,
    hi: `कुशल: ${time} का आपका अनुरोध पक्का नहीं हुआ। दूसरा समय चुनने के लिए ऐप खोलें।`,
  }),
  cancelled: time => ({
    en: `Kushal: your appointment on ${time} is cancelled. Open the app for details.`,
    bn: `কুশল: আপনার ${time}-এর অ্যাপয়েন্টমেন্ট বাতিল হয়েছে। বিস্তারিত জানতে অ্যাপ খুলুন।`,
    hi: `कुशल: ${time} का आपका अपॉइंटमेंट रद्द हो गया है। जानकारी के लिए ऐप खोलें।`,
  }),
  clinic_moved: time => ({
    en: `Kushal: the address for your appointment on ${time} has changed. Open the app to see it.`,
    bn: `কুশল: আপনার ${time}-এর অ্যাপয়েন্টমেন্টের ঠিকানা বদলেছে। দেখতে অ্যাপ খুলুন।`,
    hi: `कुशल: ${time} के आपके अपॉइंटमेंट का पता बदल गया है। देखने के लिए ऐप खोलें।`,
  }),
};

/** Returns the `{ en, bn, hi }` text of an urgent notification `type`, or null for another. */
export const buildUrgentText = (type, start) =>
  TEXT_BUILDERS[type]?.(toKolkataMoment(start).format('DD/MM, h:mm a')) ?? null;
