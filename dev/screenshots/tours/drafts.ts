import type { Page } from '@playwright/test';

import { fillField, openTab, signIn, takePhotos, tapControl } from '../../automation/actions';
import type { Tour } from '../tour';

// Unsent work. The server's refusals are simulated, so the demo data stays unchanged.

function refuseWrites(page: Page, status: number, code: string): Promise<unknown> {
  return page.route('**', route =>
    ['POST', 'PATCH'].includes(route.request().method())
      ? route.fulfill({ status, json: { code, message: code } })
      : route.fallback()
  );
}

async function editPost(page: Page, text: string): Promise<void> {
  await tapControl(page, /för Vem har gått/);
  await tapControl(page, 'Redigera');
  await fillField(page, 'Text', text);
}

export const TOURS: Record<string, Tour> = {
  async resolveConflict(page, capture) {
    await signIn(page, 'sara.lind');
    await openTab(page, 'Blogg');
    await refuseWrites(page, 409, 'version_conflict');
    await editPost(page, 'Barnen följde spåren.');
    await tapControl(page, 'Spara ändringar');
    await page.getByText('Jämför versionerna').waitFor();
    await editPost(page, 'Barnen följde spåren ända till sjön.');
    await tapControl(page, 'Stäng');
    await tapControl(page, 'Jämför versionerna');
    await capture('conflict-newer-draft');
    await tapControl(page, 'Öppna mina ändringar');
    await tapControl(page, 'Spara ändringar');
    await tapControl(page, 'Jämför versionerna');
    await capture('conflict');
    await tapControl(page, 'Behåll den sparade');
    await tapControl(page, /för Vem har gått/);
    await tapControl(page, 'Redigera');
    await capture('conflict-unchosen-version');
  },

  async planAndPhotographOffline(page, capture) {
    await signIn(page, 'sara.lind');
    await openTab(page, 'Planering');
    await tapControl(page, 'Vecka', 'radio');
    await tapControl(page, 'Lägg till');
    await tapControl(page, /Vinterns spår/, 'radio');
    await fillField(page, 'Vad ska ni göra?', 'Åka pulka');
    await page.context().setOffline(true);
    await tapControl(page, 'Spara');
    await page.getByText('Åka pulka').scrollIntoViewIfNeeded();
    await capture('plans-week-offline');
    await openTab(page, 'Hem');
    await tapControl(page, /Dokumentera nu/);
    await takePhotos(page, 2);
    await tapControl(page, 'Spara och skriv senare');
    await tapControl(page, /^Osortera/);
    await tapControl(page, 'Bild 1', 'checkbox');
    await capture('unassigned-photos-offline');
  },

  async replyInClosedThread(page, capture) {
    await signIn(page, 'sara.lind');
    await openTab(page, 'Meddelanden');
    await tapControl(page, /Hämtning i dag/);
    await fillField(page, 'Skriv ett meddelande', 'Tack! Extrakläderna ligger kvar i hallen.');
    await page.route(/\/threads\/[\w-]+$/, async route => {
      const thread = await (await route.fetch()).json();
      await route.fulfill({ json: { ...thread, canReply: false } });
    });
    await refuseWrites(page, 409, 'thread_closed');
    await tapControl(page, 'Skicka');
    await page.getByText('Det här har inte skickats').waitFor();
    await capture('thread-closed');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  async answerDeletedAssignment(page, capture) {
    await signIn(page, 'hugo.berg');
    await openTab(page, 'Uppgifter');
    await tapControl(page, /Läslogg/);
    await tapControl(page, /svar|igen/);
    await fillField(page, 'Ditt svar', 'Jag tycker att Ronja är modig, för hon säger emot.');
    await page.route(/\/assignments\//, route =>
      route.fulfill({ status: 404, json: { code: 'not_found', message: 'not_found' } })
    );
    await tapControl(page, 'Spara utkast');
    await openTab(page, 'Hem');
    await tapControl(page, /utkast är inte skickat/);
    await tapControl(page, 'Redigera');
    await capture('submission-without-assignment');
  },
};
