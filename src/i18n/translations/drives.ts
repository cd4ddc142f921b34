import { defineTranslations } from '../defineTranslations';

export const drives = defineTranslations({
  sv: {
    drives: {
      title: 'Molnlagring',
      names: {
        google: 'Google Drive',
        microsoft: 'OneDrive',
      },
      statuses: {
        disconnected: 'Inte ansluten',
        connected: 'Ansluten',
        reconnectRequired: 'Anslutningen har gått ut',
      },
      connect: {
        title: 'Anslut {{name}}',
        message: 'Kvist kopierar bara de filer du väljer och kan inte ändra något i din lagring.',
        action: 'Anslut',
        success: '{{name}} är ansluten',
      },
      reconnect: {
        title: 'Anslut {{name}} igen',
        message: 'Anslutningen har gått ut eller tagits bort. Ditt utkast finns kvar.',
        action: 'Anslut igen',
      },
      disconnect: {
        title: 'Koppla från {{name}}?',
        message: 'Filer som du redan har bifogat finns kvar i Kvist.',
        action: 'Koppla från',
      },
      search: 'Sök bland dina filer',
      sharedWithMe: 'Delas med mig',
      parentDirectory: 'Föregående mapp',
      emptyDirectory: 'Mappen är tom',
      noMatches: 'Inga filer hittades',
      noMatchesHint: 'Prova ett annat ord ur filens namn.',
    },
    errors: {
      reconnect_required: 'Molnlagringen behöver anslutas igen.',
      drive_unavailable: 'Molnlagringen svarar inte just nu. Försök igen om en stund.',
      drive_refused:
        'Det här går inte att hämta. Det kan vara borttaget eller spärrat av ägaren eller skolan.',
      drive_export_too_large: 'Google kan inte exportera dokument som är större än 10 MB.',
    },
  },
  en: {
    drives: {
      title: 'Cloud drives',
      names: {
        google: 'Google Drive',
        microsoft: 'OneDrive',
      },
      statuses: {
        disconnected: 'Not connected',
        connected: 'Connected',
        reconnectRequired: 'The connection has expired',
      },
      connect: {
        title: 'Connect {{name}}',
        message:
          'Kvist copies only the files you choose, and cannot change anything in your drive.',
        action: 'Connect',
        success: '{{name}} is connected',
      },
      reconnect: {
        title: 'Reconnect {{name}}',
        message: 'The connection has expired or been removed. Your draft is still here.',
        action: 'Reconnect',
      },
      disconnect: {
        title: 'Disconnect {{name}}?',
        message: 'Files that you have already attached stay in Kvist.',
        action: 'Disconnect',
      },
      search: 'Search your files',
      sharedWithMe: 'Shared with me',
      parentDirectory: 'Previous folder',
      emptyDirectory: 'This folder is empty',
      noMatches: 'No files found',
      noMatchesHint: 'Try another word from the name of the file.',
    },
    errors: {
      reconnect_required: 'The cloud drive needs to be reconnected.',
      drive_unavailable: 'The cloud drive is not responding. Try again in a moment.',
      drive_refused:
        'This cannot be fetched. It may have been removed, or blocked by its owner or the school.',
      drive_export_too_large: 'Google cannot export documents larger than 10 MB.',
    },
  },
});
