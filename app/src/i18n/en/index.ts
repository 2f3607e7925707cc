import { common } from './common';
import { details } from './details';
import { media } from './media';
import { offline } from './offline';
import { place } from './place';
import { talk } from './talk';

export const en = { common, details, offline, media, place, talk };
