import React, { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineMessage } from '../../components/InlineMessage';
import { THEMES } from '../../constants/theme';
import { useFriendScanner } from '../../hooks/social/useFriendScanner';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../types/navigation';
import { CameraLayout } from '../components/camera/CameraLayout';

export const FriendScannerScreen: React.FC<ScreenProps<'FriendScanner'>> = ({ navigation }) => {
  const isOnline = useIsOnline();
  const { handleQrCode, resetScanner, isSending, isSent, errorMessage } = useFriendScanner();

  useEffect(() => {
    if (isSent) navigation.goBack();
  }, [isSent, navigation]);

  const renderStatus = (): React.ReactNode => {
    if (!isOnline) {
      const message = 'Reconnect to add a friend.';
      return (
        <InlineMessage
          tone="warning"
          icon="cloud-offline"
          title="You’re offline."
          message={message}
        />
      );
    }
    if (errorMessage) {
      return (
        <InlineMessage
          message={errorMessage}
          action={{ label: 'Scan again', onPress: resetScanner }}
        />
      );
    }
    const message = isSending ? 'Sending your request…' : 'Point the camera at a friend’s code.';
    return <InlineMessage tone="info" icon="qr-code" message={message} />;
  };

  return (
    <CameraLayout
      purpose="scan a friend’s code. You can also add them by ID"
      hint="Their code is at the top of My Page"
      hasGrid={false}
      overlay={
        <View style={styles.overlay}>
          <View style={styles.target} />
        </View>
      }
      onQrCode={isOnline ? handleQrCode : undefined}
      onClose={() => navigation.goBack()}
    >
      <View style={styles.status}>{renderStatus()}</View>
    </CameraLayout>
  );
};

const { colors, radii } = THEMES.dark;

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  target: {
    width: '66%',
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: radii.sheet,
    borderColor: colors.onFill,
    // The spread dims everything around the target.
    boxShadow: `0 0 0 600px ${THEMES.light.colors.scrim}`,
  },
  status: { alignSelf: 'stretch', minHeight: 64, justifyContent: 'center' },
});
