import { common } from './common';
import { details } from './details';
import { filter } from './filter';
import { home } from './home';
import { list } from './list';
import { media } from './media';
import { offline } from './offline';
import { place } from './place';
import { register } from './register';
import { settings } from './settings';
import { start } from './start';
import { talk } from './talk';

export const en = {
  common,
  start,
  register,
  home,
  list,
  filter,
  settings,
  details,
  offline,
  media,
  place,
  talk,
};
