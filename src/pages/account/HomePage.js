import { Page } from '../../widgets/Page.js';
import { HomeHeader } from './HomeHeader.js';
import { HomeTiles } from './HomeTiles.js';

export const HomePage = () => (
  <Page header={<HomeHeader />}>
    <HomeTiles />
  </Page>
);
