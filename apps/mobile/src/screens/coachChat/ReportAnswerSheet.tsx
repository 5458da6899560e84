import {
  ANSWER_REPORT_REASONS,
  type AnswerReportReason,
  type AnswerReportRequest,
} from '@luffline/protocol';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

export type ReportedTurn = Omit<AnswerReportRequest, 'reason'>;

interface ReportAnswerSheetProps {
  turn: ReportedTurn;
  onClose(): void;
}

export function ReportAnswerSheet({ turn, onClose }: ReportAnswerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { reporter } = useServices().coach;
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [selectedReason, setSelectedReason] = useState<AnswerReportReason | null>(null);
  const sendAction = useAction((reason: AnswerReportReason) => {
    reporter.reportAnswer({ ...turn, reason });
    onClose();
    showToast({ message: t(isOnline ? 'coach.report.sending' : 'coach.report.queued') });
  });

  return (
    <Sheet title={t('coach.report.title')} onClose={onClose}>
      <Card variant="list">
        {ANSWER_REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={t(`coach.report.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </Card>
      <Text color="secondaryText">{t('coach.report.disclosure')}</Text>
      <Button
        label={t('coach.report.send')}
        isDisabled={!selectedReason}
        onPress={() => selectedReason && sendAction.run(selectedReason)}
      />
    </Sheet>
  );
}
