import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { NewPinPad } from '../../components/ui/NewPinPad';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useFeedback } from '../../hooks/feedback';
import { useStaffChildren } from '../../hooks/people';
import { useAppRuntime, useAuthState } from '../../hooks/runtime';
import { useScope } from '../../hooks/scope';
import { findAdultPinHash, saveChildModePin, startChildMode } from '../../services/auth/childMode';
import type { ScreenProps } from '../../types/navigation';
import { getFirstName } from '../../utils/names';

function StartForm({ child }: { child: { id: string; displayName: string } }): ReactElement {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const { user, school, role, isStaff } = useScope();
  const { showError } = useFeedback();
  const storedPinHash = useAuthState(findAdultPinHash);
  const childName = getFirstName(child.displayName);
  const explanation = t('childMode.explanation', { name: childName });

  async function startWithPinHash(pinHash: string): Promise<void> {
    // Asked now, while an adult holds the device.
    await runtime.services.camera.requestPermission();
    const scope = { schoolId: school.id, role, childId: child.id };
    await startChildMode(runtime, { userId: user.id, pinHash, scope, childName });
  }

  return (
    <>
      <Notice
        tone="primary"
        icon={Lock}
        message={isStaff ? `${explanation} ${t('childMode.approvalHint')}` : explanation}
      />
      {storedPinHash ? (
        <Button
          icon={FaceSlightlySmiling}
          label={t('childMode.start')}
          onPress={() => startWithPinHash(storedPinHash).catch(showError)}
        />
      ) : (
        <NewPinPad
          prompt={t('childMode.choosePin')}
          onComplete={pin =>
            saveChildModePin(runtime, user.id, pin).then(startWithPinHash).catch(showError)
          }
        />
      )}
    </>
  );
}

export function ChildModeStartScreen({ route }: ScreenProps<'ChildModeStart'>): ReactElement {
  const { t } = useTranslation();
  const options = [...useStaffChildren(), ...useScope().children];
  const [childId, setChildId] = useState(route.params.childId);
  const child = options.find(({ id }) => id === childId);
  return (
    <>
      <ScreenHeader title={t('childMode.title')} subtitle={child?.displayName} />
      <ScrollContent>
        {child ? (
          <StartForm child={child} />
        ) : (
          <Section title={t('childMode.chooseChild')}>
            {options.length === 0 && <AppText color="muted">{t('people.noChildren')}</AppText>}
            <RowGroup>
              {options.map(({ id, displayName }) => (
                <ListRow
                  key={id}
                  title={displayName}
                  leading={<Avatar name={displayName} />}
                  onPress={() => setChildId(id)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScrollContent>
    </>
  );
}
