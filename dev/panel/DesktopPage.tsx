import React, { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import type { DevEnvironment } from '../DevEnvironment';
import { DevPanel } from './DevPanel';
import { PANEL_COLORS } from './panelColors';

/** The framed page dispatches this on its iframe once it has defined `window.devEnvironment`. */
export const ENVIRONMENT_READY_EVENT = 'devenvironmentready';

const PHONE_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 10;

/** Shows the panel beside an iframe of this page, which gives the app a phone's window size. */
export const DesktopPage: React.FC = () => {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [environment, setEnvironment] = useState<DevEnvironment>();

  useEffect(() => {
    const iframe = iframeRef.current;
    const handleReady = (): void => setEnvironment(iframe?.contentWindow?.devEnvironment);
    iframe?.addEventListener(ENVIRONMENT_READY_EVENT, handleReady);
    return () => iframe?.removeEventListener(ENVIRONMENT_READY_EVENT, handleReady);
  }, []);

  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <iframe ref={iframeRef} title="Pixdrobe" src={window.location.href} style={IFRAME_STYLE} />
      </View>
      <ScrollView style={styles.sidebar}>
        <Text role="heading" style={styles.title}>
          Pixdrobe dev panel
        </Text>
        {environment && <DevPanel environment={environment} />}
      </ScrollView>
    </View>
  );
};

const IFRAME_STYLE: React.CSSProperties = { flex: 1, minHeight: 0, border: 0, borderRadius: 14 };

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 8,
    backgroundColor: PANEL_COLORS.background,
  },
  phone: {
    width: PHONE_SIZE.width + 2 * BEZEL_WIDTH,
    height: PHONE_SIZE.height + 2 * BEZEL_WIDTH,
    maxHeight: '100%',
    padding: BEZEL_WIDTH,
    borderRadius: 24,
    backgroundColor: PANEL_COLORS.phoneFrame,
  },
  sidebar: { flexGrow: 0, width: 340, maxHeight: '100%' },
  title: { paddingHorizontal: 16, color: PANEL_COLORS.text, fontSize: 20, fontWeight: '700' },
});
