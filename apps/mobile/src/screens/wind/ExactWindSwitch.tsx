import type { WindSource } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/SwitchRow';
import type { Session } from '@/database/schema';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

interface ExactWindSwitchProps {
  session: Session;
  /** The source of the wind that the session's analysis used. */
  windSource?: WindSource;
}

export function ExactWindSwitch({ session, windSource }: ExactWindSwitchProps): ReactElement {
  const { t } = useTranslation();
  const setAction = useAction(useServices().weather.wind.setWindExact);
  const offHint = windSource === 'instrument' || windSource === 'fleet' ? windSource : 'track';
  return (
    <SwitchRow
      label={t('weather.exact.label')}
      hint={t(`weather.exact.hints.${session.isWindExact ? 'exact' : offHint}`)}
      value={session.isWindExact}
      onChange={(isWindExact) => setAction.run(session.id, isWindExact)}
    />
  );
}
