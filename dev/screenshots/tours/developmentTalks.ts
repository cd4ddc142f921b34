import { getControl, signIn, tapControl } from '../../automation/actions';
import type { Tour } from '../tour';

export const TOURS: Record<string, Tour> = {
  async presentTalk(page, capture) {
    await signIn(page, 'johan.eriksson');
    await tapControl(page, 'Samtal');
    await tapControl(page, /^Alice/);
    await tapControl(page, 'Visa skärmen för familjen', 'switch');
    await capture('talk-presented');
  },

  async planTalks(page, capture) {
    await signIn(page, 'sara.lind');
    await tapControl(page, 'Samtal');
    await capture('talks-staff');
    await tapControl(page, 'Nytt utvecklingssamtal');
    await tapControl(page, 'Alla som saknar samtal');
    await capture('talk-editor');
    await tapControl(page, 'Stäng');
    await tapControl(page, /Bokningsbara tider/);
    await capture('talk-time-slots');
    await tapControl(page, 'Erbjud tider');
    await capture('talk-time-slot-offer');
  },

  async holdTalk(page, capture) {
    await signIn(page, 'johan.eriksson');
    await tapControl(page, 'Samtal');
    await tapControl(page, /Hugo Berg.*Förbereds/);
    await capture('talk-staff');
    await tapControl(page, 'Bestäm tid');
    await capture('talk-time');
    await tapControl(page, 'Stäng');
    await tapControl(page, 'Välj');
    await capture('talk-log-entry-picker');
    await tapControl(page, 'Stäng');
    await getControl(page, 'Skriv sammanfattning').scrollIntoViewIfNeeded();
    await capture('talk-log-entries');
    await tapControl(page, 'Skriv sammanfattning');
    await capture('talk-summary-editor');
  },

  async prepareTalk(page, capture) {
    await signIn(page, 'maria.berg', 'Förskolan Ängen');
    await tapControl(page, /Förbered samtalet om Elsa/);
    await capture('talk-guardian');
    await tapControl(page, 'Ändra tid');
    await tapControl(page, /^14:30/, 'radio');
    await capture('talk-booking');
  },

  async readClosedTalk(page, capture) {
    await signIn(page, 'hugo.berg');
    await tapControl(page, 'Samtal');
    await tapControl(page, /Avslutat/);
    await capture('talk-closed');
  },
};
