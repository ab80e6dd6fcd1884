import { VideoVisitPage } from '../../pages/video/VideoVisitPage.js';
import { VIDEO_ROUTES } from '../../routes/video.js';

export const videoScreens = [
  { name: VIDEO_ROUTES.VIDEO_VISIT, access: 'account', getComponent: () => VideoVisitPage },
];
