import type { TrackChunk } from '@luffline/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { Session } from '@/database/schema';
import { useAction, type Action } from '@/hooks/useAction';
import { useIsPro } from '@/hooks/usePro';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { ExportFormat } from '@/services/sessions/sessionExport';
import { useTheme } from '@/theme';

import { openWindEntry } from '../../navigation';

/** Moves `session` to Recently deleted, leaves its screen, and offers Undo. */
function useSessionDeletion(session: Session): Action {
  const { t } = useTranslation();
  const { library } = useServices().sessions;
  const showToast = useToast();
  const restoreAction = useAction(() => library.restoreSession(session.id));

  return useAction(() => {
    library.deleteSession(session.id);
    if (router.canGoBack()) router.back();
    else router.replace('/sessions');
    showToast({
      message: t('summary.actions.deleted'),
      action: { label: t('common.undo'), onPress: restoreAction.run },
    });
  });
}

export type ActionForm = 'rename' | 'changeBoat' | 'heading';

interface ActionMenuProps {
  session: Session;
  onOpenForm(form: ActionForm): void;
  onClose(): void;
}

/** A recording without a compass stores its course as the heading. */
function hasCompassHeadings(chunks: Iterable<TrackChunk>): boolean {
  for (const { headingDeg, cogDeg } of chunks) {
    if (headingDeg?.some((delta, index) => delta !== null && delta !== cogDeg?.[index]))
      return true;
  }
  return false;
}

/** The sheet stays open: iOS cannot present the share dialog from a modal that is closing. */
function ExportRow({ session, format }: { session: Session; format: ExportFormat }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { exporter } = useServices().sessions;
  const exportAction = useAction(() => exporter.exportSession(session, format));
  return (
    <ListRow
      icon="share-outline"
      title={t(`sessions.export.${format}.label`)}
      subtitle={t(`sessions.export.${format}.hint`)}
      trailing={exportAction.isPending && <ActivityIndicator color={colors.primary} />}
      onPress={exportAction.run}
    />
  );
}

export function ActionMenu({ session, onOpenForm, onClose }: ActionMenuProps): ReactElement {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const hasCompass = useQuery(
    ({ tracks }) => hasCompassHeadings(tracks.listChunks(session.id)),
    [session.id],
  );
  const deleteAction = useSessionDeletion(session);

  function closeAndNavigate(navigate: () => void): void {
    onClose();
    navigate();
  }

  return (
    <>
      <Card variant="list">
        <ListRow
          icon="compass-outline"
          title={t('summary.actions.editWind')}
          onPress={() => closeAndNavigate(() => openWindEntry(session.id))}
        />
        <ListRow
          icon="flag-outline"
          title={t('races.edit')}
          onPress={() => closeAndNavigate(() => router.navigate(`/sessions/${session.id}/races`))}
        />
        <ListRow
          icon="create-outline"
          title={t('summary.actions.rename')}
          onPress={() => onOpenForm('rename')}
        />
        <ListRow
          icon="boat-outline"
          title={t('summary.actions.changeBoat')}
          onPress={() => onOpenForm('changeBoat')}
        />
        {hasCompass && (
          <ListRow
            icon="refresh-outline"
            title={t('summary.actions.heading')}
            subtitle={t('summary.actions.headingHint')}
            onPress={() => onOpenForm('heading')}
          />
        )}
      </Card>
      <Card variant="list">
        <ListRow
          icon="git-compare-outline"
          title={t('summary.actions.compare')}
          trailing={!isPro && <Icon name="lock-closed-outline" />}
          onPress={() => closeAndNavigate(() => router.navigate(`/compare?first=${session.id}`))}
        />
        <ExportRow session={session} format="gpx" />
        <ExportRow session={session} format="csv" />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('summary.actions.delete')}
          onPress={deleteAction.run}
        />
      </Card>
    </>
  );
}
