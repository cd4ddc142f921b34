import type { SchoolKind } from '@kvist/contract/roles';

export interface DemoThread {
  subject: string;
  /** The child's roster id. */
  child: string;
  /** The school side: a group's name, or one staff member's username. */
  group?: string;
  staffMember?: string;
  schoolKind?: SchoolKind;
  daysAgo: number;
  messages: { username: string; time: string; body: string; illustration?: string }[];
  /** Who has read the whole thread. A sender has read what came before their message. */
  readers: string[];
}

export const DEMO_THREADS: DemoThread[] = [
  {
    subject: 'Aisha pratar om isen',
    child: 'aisha',
    group: 'Ekorren',
    daysAgo: 6,
    messages: [
      {
        username: 'hodan.warsame',
        time: '07:40',
        body: 'Aisha ville frysa in löv hemma i går, precis som hos er. Hon förklarade allt för oss!',
      },
      { username: 'sara.lind', time: '12:15', body: 'Så roligt att höra!' },
    ],
    readers: ['hodan.warsame', 'omar.haddad'],
  },
  {
    subject: 'Vilan',
    child: 'liam',
    group: 'Ekorren',
    daysAgo: 3,
    messages: [
      {
        username: 'jonas.oberg',
        time: '08:05',
        body: 'Liam sov dåligt i natt. Han får gärna vila lite extra.',
      },
      { username: 'omar.haddad', time: '12:40', body: 'Han somnade direkt.' },
    ],
    readers: ['jonas.oberg', 'sara.lind'],
  },
  {
    subject: 'Utvecklingssamtalet',
    child: 'nora',
    staffMember: 'sara.lind',
    daysAgo: 1,
    messages: [
      {
        username: 'karin.ek',
        time: '19:20',
        body: 'Går det att byta tid för samtalet? Efter 15 passar bäst.',
      },
    ],
    readers: [],
  },
  {
    subject: 'Borttappad vante',
    child: 'yusuf',
    group: 'Ekorren',
    daysAgo: 0,
    messages: [{ username: 'emre.demir', time: '08:15', body: 'Har ni sett en blå vante?' }],
    readers: [],
  },
  {
    subject: 'Hämtning i dag',
    child: 'elsa',
    group: 'Ekorren',
    daysAgo: 0,
    messages: [
      {
        username: 'maria.berg',
        time: '08:47',
        body: 'Hej! Elsa var lite ledsen vid lämningen. Hur går det?',
      },
      {
        username: 'omar.haddad',
        time: '09:14',
        body: 'Det gick över fort. Nu bygger hon!',
        illustration: 'block-tower',
      },
      {
        username: 'maria.berg',
        time: '09:20',
        body: 'Vad skönt. Går det bra att mormor hämtar i dag?',
      },
      { username: 'sara.lind', time: '09:28', body: 'Absolut, vi skriver upp det.' },
      { username: 'maria.berg', time: '09:32', body: 'Tack! Då hämtar mormor 15:00.' },
    ],
    readers: ['sara.lind', 'omar.haddad'],
  },
  {
    subject: 'Simning på fredag',
    child: 'hugo',
    group: '6B',
    schoolKind: 'school',
    daysAgo: 1,
    messages: [
      {
        username: 'johan.eriksson',
        time: '14:30',
        body: 'Hugo har fått en plats på den extra simningen. Han behöver badkläder och handduk.',
      },
    ],
    readers: [],
  },
  {
    subject: 'Fråga om affischen',
    child: 'hugo',
    staffMember: 'johan.eriksson',
    schoolKind: 'school',
    daysAgo: 2,
    messages: [
      { username: 'hugo.berg', time: '15:10', body: 'Får man rita för hand?' },
      {
        username: 'johan.eriksson',
        time: '15:45',
        body: 'Ja, gärna! Fota den och lämna in bilden.',
      },
    ],
    readers: [],
  },
];
