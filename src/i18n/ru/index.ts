import { about } from './about';
import { association } from './association';
import { calculator } from './calculator';
import { catalog } from './catalog';
import { dateErrors } from './dateErrors';
import { help } from './help';
import { hotline } from './hotline';
import { lookups } from './lookups';
import { map } from './map';
import { more } from './more';
import { network } from './network';
import { news } from './news';
import { offers } from './offers';
import { profile } from './profile';
import { regions } from './regions';
import { shell } from './shell';
import { ui } from './ui';

export const ru = {
  about,
  association,
  calculator,
  catalog,
  dateErrors,
  help,
  hotline,
  lookups,
  map,
  more,
  network,
  news,
  offers,
  profile,
  regions,
  shell,
  ui,
} as const;
