import { defineTranslations } from '../defineTranslations';

export const shares = defineTranslations({
  sv: {
    shares: {
      title: 'Lägg till i Kvist',
      importing: 'Hämtar det du delade…',
      photoCount_one: '{{count}} bild',
      photoCount_other: '{{count}} bilder',
      chooseTarget: 'Var vill du lägga det?',
      supportedTypes: 'Du kan dela bilder, PDF-filer, Office-filer, text och länkar till Kvist.',
      noTargets: 'Som administratör kan du inte lägga till bilder, filer eller text.',
      targets: {
        submission: 'Inlämning',
        post: 'Blogginlägg',
        message: 'Meddelande',
      },
      hints: {
        submission: 'Välj uppgift',
        log: 'Välj vems lärlogg',
        post: 'Nytt inlägg för {{groupName}}',
        message: 'Nytt eller i en konversation',
      },
      steps: {
        child: 'Vems lärlogg?',
        assignment: 'Vilken uppgift?',
        thread: 'Vilken konversation?',
      },
      noAssignments: 'Inget att lämna in',
      noAssignmentsHint: 'Gå tillbaka och spara det i din lärlogg i stället.',
      discardQuestion: 'Stänga utan att lägga till?',
      discardWarning: 'Det du delade tas bort från Kvist. Originalet påverkas inte.',
    },
    errors: {
      shared_files_remain:
        'Bara 20 bilder och filer fick plats. Resten finns kvar nästa gång du öppnar Kvist.',
    },
  },
  en: {
    shares: {
      title: 'Add to Kvist',
      importing: 'Getting what you shared…',
      photoCount_one: '{{count}} photo',
      photoCount_other: '{{count}} photos',
      chooseTarget: 'Where do you want it?',
      supportedTypes: 'You can share photos, PDFs, office files, text and links to Kvist.',
      noTargets: 'As an administrator you cannot add photos, files or text.',
      targets: {
        submission: 'Submission',
        post: 'Blog post',
        message: 'Message',
      },
      hints: {
        submission: 'Choose an assignment',
        log: 'Choose whose log',
        post: 'A new post for {{groupName}}',
        message: 'New or in a conversation',
      },
      steps: {
        child: 'Whose log?',
        assignment: 'Which assignment?',
        thread: 'Which conversation?',
      },
      noAssignments: 'Nothing to hand in',
      noAssignmentsHint: 'Go back and save it in your learning log instead.',
      discardQuestion: 'Close without adding?',
      discardWarning: 'What you shared is removed from Kvist. The original is not affected.',
    },
    errors: {
      shared_files_remain:
        'Only 20 photos and files fit. The rest will be there the next time you open Kvist.',
    },
  },
});
