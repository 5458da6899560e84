import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { formatTime } from '@/i18n/format';
import type { LineEnd } from '@/services/start/lineService';
import type { Ping } from '@/store/pingStores';
import { spacing } from '@/theme';

export function PingButton({ end, ping }: { end: LineEnd; ping: Ping | null }): ReactElement {
  const { t } = useTranslation();
  const { line } = useServices().start;
  const showToast = useToast();

  const pingAction = useAction(() => {
    line.pingEnd(end);
    if (!ping) return;
    showToast({
      message: t(`start.line.moved.${end}`),
      action: { label: t('common.undo'), onPress: () => line.restorePing(end, ping) },
    });
  });

  return (
    <View style={styles.container}>
      <Button
        variant={ping ? 'secondary' : 'primary'}
        size="large"
        icon={ping ? 'checkmark-circle-outline' : 'locate-outline'}
        label={t(`start.line.ping.${end}`)}
        onPress={pingAction.run}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {ping
          ? t('start.line.pingedAt', { time: formatTime(ping.t, 'time') })
          : t('start.line.notPinged')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });
