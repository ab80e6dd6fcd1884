import { Page } from '../../widgets/Page.js';
import { NextAppointmentSection } from '../appointments/NextAppointmentSection.js';
import { RecentOrderSection } from '../orders/RecentOrderSection.js';
import { DueTodaySection } from '../reminders/DueTodaySection.js';
import { HomeHeader } from './HomeHeader.js';
import { HomeShortcuts } from './HomeShortcuts.js';
import { HomeTiles } from './HomeTiles.js';

export const HomePage = () => (
  <Page header={<HomeHeader />}>
    <HomeTiles />
    <NextAppointmentSection />
    <DueTodaySection />
    <RecentOrderSection />
    <HomeShortcuts />
  </Page>
);
