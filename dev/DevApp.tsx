import React, { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '../App';
import type { DevEnvironment } from './DevEnvironment';
import { DevPanelBar } from './panel/DevPanelBar';

interface DevAppProps {
  environmentPromise: Promise<DevEnvironment>;
  hasPanelBar: boolean;
}

export const DevApp: React.FC<DevAppProps> = ({ environmentPromise, hasPanelBar }) => {
  const environment = use(environmentPromise);
  return (
    <View style={styles.container}>
      <View style={styles.container}>
        <App services={environment.services} />
      </View>
      {hasPanelBar && <DevPanelBar environment={environment} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
});
