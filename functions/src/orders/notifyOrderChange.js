import { notifyUser } from '../common/notifyUser.js';

const buildCancellationText = number => ({
  en: `Kushal: your order ${number} was cancelled. Open the app to see why.`,
  bn: `কুশল: আপনার অর্ডার ${number} বাতিল হয়েছে। কারণ জানতে অ্যাপ খুলুন।`,
  hi: `कुशल: आपका ऑर्डर ${number} रद्द हो गया है। कारण जानने के लिए ऐप खोलें।`,
});

const buildActionNeededText = number => ({
  en: `Kushal: your order ${number} is waiting for you. Please open the app.`,
  bn: `কুশল: আপনার অর্ডার ${number} আটকে আছে। দয়া করে অ্যাপ খুলুন।`,
  hi: `कुशल: आपका ऑर्डर ${number} रुका हुआ है। कृपया ऐप खोलें।`,
});

/** These changes stop an order, so they also go by SMS or e-mail. */
const URGENT_TEXT_BUILDERS = {
  order_cancelled: buildCancellationText,
  order_delivery_failed: buildCancellationText,
  order_payment_timeout: buildCancellationText,
  order_prescription_rejected: buildActionNeededText,
  order_utr_rejected: buildActionNeededText,
};

/** Sends the notification `type` to the order's owner, unless the account has been deleted. */
export const notifyOrderChange = async ({ id, userId, number, totalPaise }, type, services) => {
  if (!userId) return;
  await notifyUser(
    userId,
    {
      area: 'orders',
      type,
      params: { number, amountPaise: totalPaise },
      route: { name: 'Order', params: { orderId: id } },
      urgentText: URGENT_TEXT_BUILDERS[type]?.(number),
    },
    services
  );
};
