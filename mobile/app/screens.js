import { AboutScreen } from './AboutScreen.jsx';
import { CompareScreen } from './CompareScreen.jsx';
import { DetailsScreen } from './DetailsScreen.jsx';
import { DistrictCenterScreen } from './DistrictCenterScreen.jsx';
import { FavoritesScreen } from './FavoritesScreen.jsx';
import { GuideScreen } from './GuideScreen.jsx';
import { HomeScreen } from './HomeScreen.jsx';
import { InstitutionMapScreen } from './InstitutionMapScreen.jsx';
import { LicensesScreen } from './LicensesScreen.jsx';
import { NearbyScreen } from './NearbyScreen.jsx';
import { NoteScreen } from './NoteScreen.jsx';
import { NoticeScreen } from './NoticeScreen.jsx';
import { NoticesScreen } from './NoticesScreen.jsx';
import { SearchScreen } from './SearchScreen.jsx';
import { SettingsScreen } from './SettingsScreen.jsx';

/** The screen of each view name in the navigation store. A view's params are its screen's props. */
export const SCREENS = {
  about: AboutScreen,
  compare: CompareScreen,
  details: DetailsScreen,
  districtCenter: DistrictCenterScreen,
  favorites: FavoritesScreen,
  guide: GuideScreen,
  home: HomeScreen,
  institutionMap: InstitutionMapScreen,
  licenses: LicensesScreen,
  nearby: NearbyScreen,
  note: NoteScreen,
  notice: NoticeScreen,
  notices: NoticesScreen,
  search: SearchScreen,
  settings: SettingsScreen,
};
