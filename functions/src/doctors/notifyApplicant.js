import { notifyUser } from '../common/notifyUser.js';

const URGENT_TEXTS = {
  doctor_approved: {
    en: 'Kushal: your doctor profile is verified. Open the app to set your hours.',
    bn: 'কুশল: আপনার ডাক্তার প্রোফাইল যাচাই হয়েছে। সময় ঠিক করতে অ্যাপ খুলুন।',
    hi: 'कुशल: आपकी डॉक्टर प्रोफ़ाइल सत्यापित हो गई है। समय तय करने के लिए ऐप खोलें।',
  },
  doctor_rejected: {
    en: 'Kushal: we could not verify your details. Open the app to see why.',
    bn: 'কুশল: আপনার তথ্য যাচাই করা যায়নি। কারণ জানতে অ্যাপ খুলুন।',
    hi: 'कुशल: आपकी जानकारी सत्यापित नहीं हो सकी। कारण जानने के लिए ऐप खोलें।',
  },
  doctor_suspended: {
    en: 'Kushal: your doctor profile is suspended and your bookings are cancelled. Open the app to see why.',
    bn: 'কুশল: আপনার ডাক্তার প্রোফাইল স্থগিত এবং বুকিং বাতিল হয়েছে। কারণ জানতে অ্যাপ খুলুন।',
    hi: 'कुशल: आपकी डॉक्टर प्रोफ़ाइल निलंबित है और बुकिंग रद्द हो गई हैं। कारण जानने के लिए ऐप खोलें।',
  },
};

/** Tells a doctor about an operator's decision. `type` is a key of `URGENT_TEXTS`. */
export const notifyApplicant = (doctorId, type, services) =>
  notifyUser(
    doctorId,
    {
      area: 'doctors',
      type,
      route: { name: 'DoctorApplication', params: {} },
      urgentText: URGENT_TEXTS[type],
    },
    services
  );
