import { partition } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import { RecordTexts } from './RecordTexts';
import type { Draft } from '../../types/sync';
import { isImage, toDocumentReference } from '../../utils/attachments';
import { pickSettings } from '../../utils/conflictSettings';
import { pickTextFields } from '../../utils/conflictTexts';
import { DocumentRow } from '../media/DocumentRow';
import { Photo } from '../media/Photo';
import { Card } from '../ui/Card';

/** Needs nothing from the server, so a draft stays readable when its thread or assignment is gone. */
export function DraftContent({ draft: { values, attachments } }: { draft: Draft }): ReactElement {
  const fieldNames = Object.keys(values);
  const [photos, documents] = partition(attachments, isImage);
  return (
    <Card className="gap-3 p-4">
      <RecordTexts
        texts={pickTextFields(values, fieldNames)}
        settings={pickSettings(values, fieldNames)}
      />
      {photos.map(photo => (
        <Photo key={photo.id} photo={photo} variant="full" className="aspect-[1.33]" />
      ))}
      {documents.map(document => (
        <DocumentRow key={document.id} document={toDocumentReference(document)} />
      ))}
    </Card>
  );
}
