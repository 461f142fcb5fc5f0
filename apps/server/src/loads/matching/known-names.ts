import type { Sport } from '@overline/core/sports';

/** First names, each with the short forms that are not simply its beginning. */
export const SHORT_FORMS: Record<string, string[]> = {
  andrew: ['drew', 'andy'],
  anthony: ['tony'],
  charles: ['charlie', 'chuck'],
  daniel: ['danny'],
  david: ['dave'],
  edward: ['ed', 'eddie'],
  gabriel: ['gabe'],
  jacob: ['jake'],
  james: ['jim', 'jimmy'],
  john: ['johnny'],
  joseph: ['joe', 'joey'],
  kenneth: ['kenny'],
  michael: ['mike'],
  mohamed: ['mo'],
  moritz: ['moe'],
  nathan: ['nate'],
  nicholas: ['nick', 'nicolas'],
  richard: ['rick', 'ricky', 'richie'],
  robert: ['bob', 'bobby', 'robbie'],
  ronald: ['ronnie'],
  steven: ['steve'],
  thomas: ['tom', 'tommy'],
  william: ['bill', 'billy', 'willie'],
  zachary: ['zack', 'zak'],
};

/** Players who go by two names that no rule connects. */
export const SHIPPED_ALIASES: Record<Sport, [string, string][]> = {
  nfl: [
    ['Bam Knight', 'Zonovan Knight'],
    ['Hollywood Brown', 'Marquise Brown'],
    ['Tank Dell', 'Nathaniel Dell'],
    ['Bill Croskey-Merritt', 'Jacory Croskey-Merritt'],
  ],
  nba: [
    ['Bub Carrington', 'Carlton Carrington'],
    ['Bones Hyland', "Nah'Shon Hyland"],
    ['Ace Bailey', 'Airious Bailey'],
    ['GG Jackson', 'Gregory Jackson'],
    ['KJ Martin', 'Kenyon Martin Jr.'],
    ['Lu Dort', 'Luguentz Dort'],
  ],
};
