import { TipAdminPage } from '../../pages/tips/TipAdminPage.js';
import { TipFormPage } from '../../pages/tips/TipFormPage.js';
import { TipPage } from '../../pages/tips/TipPage.js';
import { TipsPage } from '../../pages/tips/TipsPage.js';
import { TIP_ROUTES } from '../../routes/tips.js';

export const tipsScreens = [
  { name: TIP_ROUTES.TIPS, access: 'public', getComponent: () => TipsPage },
  { name: TIP_ROUTES.TIP, access: 'public', getComponent: () => TipPage },
  { name: TIP_ROUTES.TIP_ADMIN, access: 'operator', getComponent: () => TipAdminPage },
  { name: TIP_ROUTES.TIP_FORM, access: 'operator', getComponent: () => TipFormPage },
];
