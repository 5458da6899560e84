import type { Mounting } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountdownBar } from '@/components/ActivityBar';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useLiveState } from '@/hooks/useRecording';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

const MOUNTING_OPTIONS: { mounting: Mounting; icon: IconName }[] = [
  { mounting: 'flat', icon: 'arrow-up-outline' },
  { mounting: 'upright', icon: 'phone-portrait-outline' },
];

export function LevelSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { attitude } = useServices().recording;
  const showToast = useToast();
  const isCalibrated = useLiveState((state) => state.compassStatus !== 'off');

  const calibrateAction = useAction((mounting: Mounting) => {
    attitude.calibrateLevel(mounting);
    showToast({ message: t('live.level.done') });
    onClose();
  });

  function clearLevel(): void {
    attitude.clearLevel();
    onClose();
  }

  return (
    <Sheet
      title={t('live.level.title')}
      pinnedContent={<CountdownBar onPress={onClose} />}
      onClose={onClose}
    >
      <Text>{t('live.level.instruction')}</Text>
      {MOUNTING_OPTIONS.map(({ mounting, icon }) => (
        <Button
          key={mounting}
          size="large"
          icon={icon}
          label={t(`live.level.${mounting}`)}
          onPress={() => calibrateAction.run(mounting)}
        />
      ))}
      {isCalibrated && (
        <Button
          variant="secondary"
          size="large"
          label={t('live.level.clear')}
          onPress={clearLevel}
        />
      )}
    </Sheet>
  );
}
