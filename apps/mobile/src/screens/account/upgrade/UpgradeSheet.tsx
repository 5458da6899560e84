import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountdownBar } from '@/components/ActivityBar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LegalLinks } from '@/components/LegalLinks';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { SignInMode } from '@/hooks/forms/useCredentialsForm';
import { useAdoptableData, useEntitlement } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { ProFeature } from '@/store/upgradeStore';

import { AdoptionCard } from '../AdoptionCard';
import { NoServerBanner } from '../IdentityCard';
import { RestoreButton } from '../RestoreButton';
import { SignInFlow } from '../signIn/SignInFlow';
import { FeatureOverview } from './FeatureOverview';
import { OfferPicker } from './OfferPicker';

interface UpgradeSheetProps {
  feature: ProFeature;
  onClose(): void;
}

/** Offers, sign-in and the confirmation share one sheet, which keeps a countdown in view. */
export function UpgradeSheet({ feature, onClose }: UpgradeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { apiUrl } = useServices().ports;
  const { isEntitled } = useEntitlement();
  const adoptableData = useAdoptableData();
  const [signInMode, setSignInMode] = useState<SignInMode | null>(null);
  const [selectedOfferId, setSelectedOfferId] = useState<string | null>(null);
  const openSignIn = (): void => setSignInMode('password');
  const sheetProps = { onClose, pinnedContent: <CountdownBar onPress={onClose} /> };

  if (isEntitled) {
    return (
      <Sheet title={t('pro.welcome.title')} {...sheetProps}>
        <Banner tone="success" message={t('pro.welcome.message')} />
        {adoptableData ? (
          <AdoptionCard onDecline={onClose} />
        ) : (
          <Button label={t('common.done')} onPress={onClose} />
        )}
      </Sheet>
    );
  }
  if (signInMode) {
    return (
      <Sheet title={t(`account.signIn.modes.${signInMode}.title`)} {...sheetProps}>
        <Text>{t('pro.upgrade.signInReason')}</Text>
        <SignInFlow
          mode={signInMode}
          onModeChange={setSignInMode}
          onComplete={() => setSignInMode(null)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('pro.upgrade.title')} {...sheetProps}>
      <FeatureOverview feature={feature} />
      {apiUrl === null ? (
        <NoServerBanner />
      ) : (
        <>
          <OfferPicker
            selectedOfferId={selectedOfferId}
            onSelect={setSelectedOfferId}
            onSignInRequired={openSignIn}
          />
          <RestoreButton onSignInRequired={openSignIn} />
          <LegalLinks />
        </>
      )}
    </Sheet>
  );
}
