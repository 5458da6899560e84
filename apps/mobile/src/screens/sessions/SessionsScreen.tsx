import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SessionList } from '@/components/sessions/SessionList';
import { useIsPro } from '@/hooks/usePro';
import { useSessionsByOwner } from '@/hooks/useSession';
import { useIsLargeText } from '@/hooks/useWindow';
import { spacing } from '@/theme';

import { openFleet } from '../fleet/fleetNavigation';
import { useTrackImport } from '../import/useTrackImport';
import { openSummary } from '../navigation';

const OWNERS = ['own', 'rivals'] as const;

export function SessionsScreen(): ReactElement {
  const { t } = useTranslation();
  const sessions = useSessionsByOwner();
  const params = useLocalSearchParams<{ owner?: string }>();
  const selectedOwner = OWNERS.find((value) => value === params.owner);
  const hasRivals = sessions.rivals.length > 0;
  const defaultOwner = sessions.own.length > 0 ? 'own' : 'rivals';
  const owner = hasRivals ? (selectedOwner ?? defaultOwner) : 'own';
  const isPro = useIsPro();
  const pickFiles = useTrackImport();
  // With large text, a second footer button would leave little height for the list.
  const isLargeText = useIsLargeText();
  const compareProps = {
    icon: isPro ? 'git-compare-outline' : 'lock-closed-outline',
    label: t('sessions.compare'),
    onPress: () => router.navigate('/compare'),
  } as const;

  return (
    <Screen
      title={t('sessions.title')}
      isScrollable={false}
      headerActions={
        <>
          {isLargeText && <IconButton {...compareProps} />}
          <IconButton
            icon="trash-outline"
            label={t('sessions.deleted.title')}
            onPress={() => router.navigate('/recently-deleted')}
          />
        </>
      }
      footer={
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('import.action')}
            onPress={pickFiles}
            style={styles.button}
          />
          {!isLargeText && <Button {...compareProps} variant="secondary" style={styles.button} />}
        </View>
      }
    >
      <SessionList
        sessions={sessions[owner]}
        header={
          hasRivals && (
            <SegmentedControl
              label={t('sessions.owner.label')}
              options={OWNERS.map((value) => ({
                value,
                label: t(`sessions.owner.${value}`, { count: sessions[value].length }),
              }))}
              value={owner}
              onChange={(value) => router.setParams({ owner: value })}
            />
          )
        }
        onPress={openSummary}
        onFleetPress={(sessionId) => openFleet({ sessionId })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
