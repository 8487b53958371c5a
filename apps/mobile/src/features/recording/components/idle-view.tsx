import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store-hooks';
import { Icon } from '@/shared/ui/icon';
import { LevelBars } from '@/shared/ui/level-bars';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { Notice } from '@/shared/ui/notice';
import { Screen } from '@/shared/ui/screen';
import { Spinner } from '@/shared/ui/spinner';
import { Text } from '@/shared/ui/text';
import { useIsShortScreen } from '@/shared/ui/use-is-short-screen';

import { formatDuration, MAX_DURATION_MS } from '../recording.model';
import { noticeDismissed, selectRecordingNotice } from '../recording.slice';
import { PlatformChip } from './platform-chip';
import { RecordHeader } from './record-header';
import { RecordHeading } from './record-heading';
import { RoundControl, SideControl } from './round-control';

interface IdleViewProps {
  isStarting: boolean;
  onRecord: () => void;
}

function IdleControls({ isStarting, onRecord }: IdleViewProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-row pb-1">
      <SideControl
        label={t('history.title')}
        icon="time-outline"
        onPress={() => router.navigate('/history')}
      />
      <RoundControl
        label={t(isStarting ? 'record.starting' : 'record.start')}
        isBusy={isStarting}
        onPress={onRecord}
      >
        <View className="size-28.5 rounded-full bg-accent-soft p-2.25">
          <View className="flex-1 items-center justify-center rounded-full bg-accent">
            {isStarting ? (
              <Spinner size="large" colorClassName="accent-accent-foreground" />
            ) : (
              <Icon name="mic" size={42} className="text-accent-foreground" />
            )}
          </View>
        </View>
      </RoundControl>
      <SideControl
        label={t('postSettings.title')}
        icon="options-outline"
        onPress={() => router.navigate('/post-settings')}
      />
    </View>
  );
}

export function IdleView(props: IdleViewProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isShortScreen = useIsShortScreen();
  const notice = useAppSelector(selectRecordingNotice);

  return (
    <Screen header={<RecordHeader hasHistoryButton={false} />} footer={<IdleControls {...props} />}>
      {notice && (
        <Notice
          icon={notice === 'silence' ? 'mic-off-outline' : 'alert-circle-outline'}
          message={t(`record.notices.${notice}`)}
          onDismiss={() => dispatch(noticeDismissed())}
        />
      )}
      <View className={mergeClasses('grow justify-center', isShortScreen ? 'gap-3' : 'gap-10')}>
        <RecordHeading title={t('record.title')} subtitle={t('record.subtitle')} />
        <View className="items-center gap-3">
          {!(isShortScreen && notice) && (
            <LevelBars
              heights={[23, 23, 40, 66, 100, 57, 80, 40, 23, 23]}
              className={mergeClasses('gap-2', isShortScreen ? 'h-12' : 'h-15')}
              barClassName="min-h-3.5 w-3.5 bg-accent-soft"
            />
          )}
          <Text className="font-semibold text-muted tabular-nums">
            {`${formatDuration(0)} / ${formatDuration(MAX_DURATION_MS)}`}
          </Text>
        </View>
      </View>
      <View className={mergeClasses(!isShortScreen && 'pb-4')}>
        <PlatformChip />
      </View>
    </Screen>
  );
}
