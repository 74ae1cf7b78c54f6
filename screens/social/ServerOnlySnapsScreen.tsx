import React, { useState } from 'react';
import { AppText } from '../../components/AppText';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useServerOnlySnaps } from '../../hooks/social/useServerOnlySnaps';
import { useSnapSharing } from '../../hooks/social/useSnapSharing';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTodayDate } from '../../hooks/useTodayDate';
import type { ScreenProps } from '../../types/navigation';
import { formatDateTitle } from '../../utils/dateFormats';
import { formatCount } from '../../utils/format';
import { useTheme } from '../../utils/theme';
import { SharedSnapList } from './components/SharedSnapList';
import { SnapHeadingText } from './components/SnapHeadingText';
import { WithdrawButton } from './components/WithdrawButton';

export const ServerOnlySnapsScreen: React.FC<ScreenProps<'ServerOnlySnaps'>> = ({ navigation }) => {
  const { spacing } = useTheme();
  const isOnline = useIsOnline();
  const todayDate = useTodayDate();
  const snaps = useServerOnlySnaps();
  const { setVisibility } = useSnapSharing();
  const [selectedSnapId, setSelectedSnapId] = useState<string | null>(null);
  const withdrawal = useAsyncAction(async () => {
    if (selectedSnapId) await setVisibility(selectedSnapId, 'private');
    setSelectedSnapId(null);
  });

  const explanation = (
    <AppText
      variant="footnote"
      color="textSecondary"
      style={{ marginHorizontal: spacing.lg, marginVertical: spacing.sm }}
    >
      These snaps aren’t on this phone, but your friends can still see them.
    </AppText>
  );

  return (
    <Screen
      isPadded={false}
      header={<Header title="Shared snaps" onBack={() => navigation.goBack()} />}
      banner={!isOnline && <OfflineBanner message="Changes are sent when you reconnect." />}
    >
      <SharedSnapList
        snaps={snaps}
        getLabel={({ date }) => `Snap from ${formatDateTitle(date, todayDate)}`}
        renderHeading={({ id, date, likeCount, caption }) => (
          <>
            <SnapHeadingText
              title={formatDateTitle(date, todayDate)}
              detail={formatCount(likeCount, 'like')}
              caption={caption}
            />
            <WithdrawButton snapId={id} onPress={() => setSelectedSnapId(id)} />
          </>
        )}
        header={snaps.length > 0 ? explanation : undefined}
        emptyView={
          <StateView
            illustration="empty-snaps"
            title="All tidied up"
            message="Friends see only snaps that are on this phone."
          />
        }
      />
      <ConfirmationSheet
        isDestructive
        isVisible={selectedSnapId !== null}
        title="Stop sharing this snap?"
        message="Friends won’t see it any more, and its likes will be removed. This phone has no copy, so you can’t undo this."
        confirmLabel="Stop sharing"
        isBusy={withdrawal.isRunning}
        onConfirm={() => withdrawal.runAction()}
        onCancel={() => setSelectedSnapId(null)}
      />
    </Screen>
  );
};
