import * as apiError from './translations/apiError';
import * as arenaStamp from './translations/arenaStamp';
import * as attendance from './translations/attendance';
import * as auth from './translations/auth';
import * as backup from './translations/backup';
import * as badge from './translations/badge';
import * as bulkEntry from './translations/bulkEntry';
import * as calendar from './translations/calendar';
import * as common from './translations/common';
import * as fixture from './translations/fixture';
import * as home from './translations/home';
import * as invite from './translations/invite';
import * as notification from './translations/notification';
import * as privacy from './translations/privacy';
import * as ranking from './translations/ranking';
import * as liveScore from './translations/liveScore';
import * as records from './translations/records';
import * as seasonSummary from './translations/seasonSummary';
import * as settings from './translations/settings';
import * as share from './translations/share';
import * as stats from './translations/stats';
import * as sticker from './translations/sticker';
import * as storage from './translations/storage';
import * as tag from './translations/tag';
import * as ticket from './translations/ticket';
import * as widget from './translations/widget';

// Each section exports `en` and `ko` with the same keys; `t('home.title')` reads section `home`.
const SECTIONS = {
  apiError,
  arenaStamp,
  attendance,
  auth,
  backup,
  badge,
  bulkEntry,
  calendar,
  common,
  fixture,
  home,
  invite,
  notification,
  privacy,
  ranking,
  liveScore,
  records,
  seasonSummary,
  settings,
  share,
  stats,
  sticker,
  storage,
  tag,
  ticket,
  widget,
};

const collectSections = (language) => ({
  translation: Object.fromEntries(
    Object.entries(SECTIONS).map(([name, section]) => [name, section[language]]),
  ),
});

export const RESOURCES = { en: collectSections('en'), ko: collectSections('ko') };
