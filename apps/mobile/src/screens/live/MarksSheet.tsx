import { MARK_KINDS, type MarkKind } from '@luffline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CountdownBar } from '@/components/ActivityBar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { formatTime, joinDetails } from '@/i18n/format';
import { selectCurrentMarks } from '@/services/tactics/markService';

export function MarksSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const {
    ports,
    tactics: { marks },
  } = useServices();
  const showToast = useToast();
  const currentMarks = selectCurrentMarks(useStore(marks.store), ports.clock.getTimeMs());
  const [roundings] = useState(marks.findRoundings);

  const editAction = useAction((kind: MarkKind, outcome: 'set' | 'cleared', edit: () => void) => {
    edit();
    showToast({
      message: t(`live.marks.${outcome}`, { mark: t(`live.marks.${kind}.name`) }),
      action: { label: t('common.undo'), onPress: () => marks.setMark(kind, currentMarks[kind]) },
    });
    onClose();
  });

  function renderMark(kind: MarkKind): ReactElement {
    const mark = currentMarks[kind];
    const rounding = roundings[kind];
    const name = t(`live.marks.${kind}.name`);
    const createLabels = (
      key: 'ping' | 'useRounding' | 'clear',
    ): Record<'label' | 'accessibilityLabel', string> => ({
      label: t(`live.marks.${key}`),
      accessibilityLabel: `${name}, ${t(`live.marks.${key}`)}`,
    });
    return (
      <Card
        key={kind}
        icon={mark ? 'checkmark-circle-outline' : 'location-outline'}
        title={name}
        accessory={
          mark && (
            <Button
              variant="plain"
              {...createLabels('clear')}
              onPress={() => editAction.run(kind, 'cleared', () => marks.setMark(kind, null))}
            />
          )
        }
      >
        <Grid columnCount={2}>
          <Button
            size="large"
            {...createLabels('ping')}
            onPress={() => editAction.run(kind, 'set', () => marks.pingMark(kind))}
          />
          <Button
            variant="secondary"
            size="large"
            {...createLabels('useRounding')}
            isDisabled={!rounding}
            onPress={() => editAction.run(kind, 'set', () => marks.setMark(kind, rounding))}
          />
        </Grid>
        <Text variant="caption" color="secondaryText">
          {joinDetails([
            mark
              ? t('live.marks.positionAt', { time: formatTime(mark.t, 'time') })
              : t('live.marks.notSet'),
            rounding
              ? t('live.marks.roundedAt', { time: formatTime(rounding.t, 'time') })
              : t('live.marks.noRounding'),
          ])}
        </Text>
      </Card>
    );
  }

  return (
    <Sheet
      title={t('live.marks.title')}
      pinnedContent={<CountdownBar onPress={onClose} />}
      onClose={onClose}
    >
      {MARK_KINDS.map(renderMark)}
      <Text color="secondaryText">{t('live.marks.hint')}</Text>
    </Sheet>
  );
}
