import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { LegalLinks } from '@/components/LegalLinks';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';

import { ArchiveCard } from './ArchiveCard';
import { UnitsCard } from './UnitsCard';

const THEME_OPTIONS = ['day', 'night', 'redNight', 'system'] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { crashReporter, MapView, permissions } = useServices().ports;
  const [theme, setTheme] = useSetting('theme');
  const [isKeepAwakeEnabled, setIsKeepAwakeEnabled] = useSetting('isKeepAwakeEnabled');
  const [isMapEnabled, setIsMapEnabled] = useSetting('isMapEnabled');
  const openSettingsAction = useAction(permissions.openSettings);

  return (
    <Screen title={t('settings.title')}>
      <Card variant="list" icon="contrast-outline" title={t('settings.theme.title')}>
        {THEME_OPTIONS.map((option) => (
          <ListRow
            key={option}
            title={t(`settings.theme.${option}.label`)}
            subtitle={t(`settings.theme.${option}.hint`)}
            isSelected={option === theme}
            onPress={() => setTheme(option)}
          />
        ))}
      </Card>
      <UnitsCard />
      <Card icon="phone-portrait-outline" title={t('settings.display')}>
        <SwitchRow
          label={t('settings.keepAwake.label')}
          hint={t('settings.keepAwake.hint')}
          value={isKeepAwakeEnabled}
          onChange={setIsKeepAwakeEnabled}
        />
        {MapView && (
          <SwitchRow
            label={t('settings.map.label')}
            hint={t('settings.map.hint')}
            value={isMapEnabled}
            onChange={setIsMapEnabled}
          />
        )}
      </Card>
      <ArchiveCard />
      <Card variant="list" icon="information-circle-outline" title={t('settings.about')}>
        <ListRow
          title={t('settings.phoneSettings.label')}
          subtitle={t('settings.phoneSettings.hint')}
          onPress={openSettingsAction.run}
        />
        <ListRow title={t('settings.version')} subtitle={crashReporter.describeDevice()} />
      </Card>
      <LegalLinks />
    </Screen>
  );
}
