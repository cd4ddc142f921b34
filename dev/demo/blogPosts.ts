import type { BlogAudience } from '@kvist/contract/blog';
import type { PublicationStatus } from '@kvist/contract/common';

import type { DemoActor } from './demoContext';

export interface DemoBlogPost extends DemoActor {
  group: string;
  audience?: BlogAudience;
  status?: PublicationStatus;
  title: string;
  goalCodes?: string[];
  text: string;
  /** Illustration name → roster ids of the tagged children. */
  photos: Record<string, string[]>;
  /** Username → comment. */
  comments?: Record<string, string>;
}

export const DEMO_BLOG_POSTS: DemoBlogPost[] = [
  {
    username: 'omar.haddad',
    daysAgo: 1,
    time: '14:20',
    group: 'Ekorren',
    title: 'Vem har gått i snön?',
    goalCodes: ['lpfo18-2.2-22', 'lpfo18-2.2-11'],
    text: 'Vi hittade spår bakom förrådet. Barnen mätte dem med pinnar och gissade på hare.\nI morgon tar vi med spårboken ut och jämför.',
    photos: {
      'animal-tracks': [],
      'forest-walk': ['elsa', 'otto', 'vera'],
      snowman: [],
      'puddle-boots': ['liam'],
      'snail-magnifier': [],
    },
    comments: {
      'maria.berg': 'Elsa letade spår hela vägen hem!',
      'jonas.oberg': 'Så roligt. Liam tror bestämt att det var en räv.',
      'sara.lind': 'Då får vi undersöka saken på tisdag.',
    },
  },
  {
    username: 'sara.lind',
    daysAgo: 2,
    time: '10:05',
    group: 'Ekorren',
    audience: 'department',
    title: 'Is som smälter',
    goalCodes: ['lpfo18-2.2-23'],
    text: 'Vad händer om vi droppar varmt vatten på isen? Barnen gissade först och testade sedan.',
    photos: { 'ice-experiment': ['elsa', 'mira'], 'finger-painting': ['nora'] },
    comments: { 'hodan.warsame': 'Nu vill Aisha frysa in alla sina leksaker.' },
  },
  {
    username: 'sara.lind',
    daysAgo: 3,
    time: '13:10',
    group: 'Ekorren',
    status: 'draft',
    title: 'Vi sår bönor',
    text: 'Varje barn har fått en egen kruka. Vi mäter groddarna varje fredag.',
    photos: { seedlings: [] },
  },
  {
    username: 'omar.haddad',
    daysAgo: 4,
    time: '11:30',
    group: 'Ugglan',
    title: 'Mönster med pärlor',
    goalCodes: ['lpfo18-2.2-18'],
    text: 'Röd, gul, röd, gul. Vad kommer sedan? Barnen hittade på mönster åt varandra.',
    photos: { 'bead-pattern': [] },
  },
  {
    username: 'sara.lind',
    daysAgo: 8,
    time: '15:00',
    group: 'Ekorren',
    title: 'Hur högt kan vi bygga?',
    text: 'Tornet rasade tre gånger innan barnen kom på att de stora klossarna ska ligga underst.',
    photos: { 'block-tower': ['elsa', 'sixten'] },
  },
  {
    username: 'anna.sjoberg',
    daysAgo: 9,
    time: '09:45',
    group: 'Sälen',
    title: 'Färg på fingrarna',
    goalCodes: ['lpfo18-2.2-9'],
    text: 'De yngsta blandade blått och gult och blev mycket förvånade.',
    photos: { 'finger-painting': [] },
  },
  {
    username: 'sara.lind',
    daysAgo: 26,
    time: '14:40',
    group: 'Ekorren',
    title: 'Bakdag',
    goalCodes: ['lpfo18-2.2-18', 'lpfo18-2.2-2'],
    text: 'Vi räknade decilitrar, kavlade och turades om. Hela huset luktade gott.',
    photos: { baking: [], 'child-drawing': [] },
    comments: { 'karin.ek': 'Tack för smakprovet!' },
  },
  {
    username: 'omar.haddad',
    daysAgo: 80,
    time: '10:50',
    group: 'Ekorren',
    title: 'Löv i alla färger',
    text: 'Vi sorterade löv efter färg och form och tog reda på vilka träd de kom från.',
    photos: { 'autumn-leaves': [], 'forest-walk': [], 'puddle-boots': [] },
  },
];
