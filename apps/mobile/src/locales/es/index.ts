import { account } from './account';
import { age } from './age';
import { chart } from './chart';
import { common } from './common';
import { defense } from './defense';
import { games } from './games';
import { glossary } from './glossary';
import { injuries } from './injuries';
import { legal } from './legal';
import { picks } from './picks';
import { plans } from './plans';
import { player } from './player';
import { props } from './props';
import { record } from './record';
import { saved } from './saved';
import { search } from './search';
import { settings } from './settings';
import { trends } from './trends';

export const es = {
  ...common,
  ...glossary,
  account,
  age,
  chart,
  defense,
  games,
  injuries,
  legal,
  picks,
  plans,
  player,
  props,
  record,
  saved,
  search,
  settings,
  trends,
};
